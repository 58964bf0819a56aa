//! SeaORM entities, one module per table.

pub mod app_user;
pub mod apple_token;
pub mod child;
pub mod device;
pub mod email_code;
pub mod feed;
pub mod feed_entry;
pub mod household;
pub mod invite;
pub mod member;
pub mod plan_item;
pub mod plan_item_source;
pub mod question;
pub mod question_citation;
pub mod refresh_token;
pub mod reminder;
pub mod school;
pub mod session;
pub mod source;
pub mod source_file;
pub mod subscription;
pub mod user_email;
pub mod user_identity;
