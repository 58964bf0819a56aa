//! Reads the letter and its attachments from a forwarded email.

mod forward;

pub use forward::{ForwardedText, strip_forward_headers};
