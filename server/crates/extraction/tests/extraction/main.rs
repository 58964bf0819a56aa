//! Tests of the crate's public functions.

mod audience;
mod case;
mod changes;
mod corpus;
mod dates;
mod details;
mod layout;
mod preparation;
mod properties;
mod requests;
mod search;
mod series;
mod support;
