//! The household's subscription.

mod state;

pub use self::state::{SubscriptionState, TRIAL_PERIOD, get_subscription_state};
