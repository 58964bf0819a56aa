//! Answers a question from one household's items and sources.
