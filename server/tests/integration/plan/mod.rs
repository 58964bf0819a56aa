//! The plan: what it lists, how letters merge into it, and members' edits.

mod duplicates;
mod edits;
mod fixture;
mod listing;
mod manual_items;
mod proposals;
mod series;
