//! Reads the letter and its attachments from a forwarded email.
