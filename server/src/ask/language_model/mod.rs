//! An operator's own language model, which is optional. Nothing that it returns is trusted unchecked.

mod client;
mod fallback;
mod missed_items;

pub use self::client::{LanguageModel, LanguageModelConfig};
pub(super) use self::fallback::answer_with_model;
pub use self::missed_items::propose_missed_items;
