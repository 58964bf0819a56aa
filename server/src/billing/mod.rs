//! The household's subscription.

mod grant;
mod routes;
mod state;
mod store;
mod transaction;

pub use self::grant::{Grant, apply_grant};
pub use self::routes::build_router;
pub use self::state::{
    SubscriptionState, TRIAL_PERIOD, get_subscription_state, require_subscription,
};
pub use self::transaction::parse_public_key;
