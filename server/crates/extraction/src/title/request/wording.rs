//! Words a request as a title.

use super::action::is_purchase;
use super::{PAY, Request};
use crate::title::Name;
use crate::vocabulary::Tag;

impl Request {
    /// Whether the request says anything about what to do.
    pub fn is_clear(&self) -> bool {
        self.is_payment || !self.verb.is_empty()
    }

    /// Whether the request can have a price.
    pub fn is_purchase(&self) -> bool {
        self.is_payment || is_purchase(self.verb)
    }

    /// Words the request. `topic` is the event or subject that it belongs to.
    pub fn to_name(&self, amount_pence: Option<i32>, topic: Option<&Name>) -> Option<Name> {
        if self.is_payment {
            return Some(self.name_payment(amount_pence, topic));
        }
        // With no verb, a noun that is no known object may be anything: "the printers have given us until".
        let is_better_topic = !self.is_clear()
            && topic.is_some_and(|topic| topic.tags.intersects(Tag::OBJECT | Tag::EVENT));
        let object = self
            .object
            .as_ref()
            .filter(|object| !is_better_topic || object.tags.intersects(Tag::KIT | Tag::EVENT));
        let mut name = Name::default();
        name.push_text(self.verb);
        match (
            object,
            topic.filter(|_| !self.is_specific || object.is_none()),
        ) {
            (Some(object), Some(topic))
                if topic.includes(object)
                    && topic.tags.contains(object.tags & Tag::OBJECT)
                    && topic.is_related(object) =>
            {
                name.push_name(topic)
            }
            (Some(object), Some(topic)) => {
                name.push_name(object);
                name.push_purpose(topic);
            }
            (Some(object), None) => name.push_name(object),
            (None, Some(topic))
                if matches!(self.verb, "Return" | "Complete" | "Sign" | "Submit")
                    && !topic.tags.contains(Tag::OBJECT) =>
            {
                name.push_text("form");
                name.push_purpose(topic);
            }
            (None, Some(topic))
                if matches!(self.verb, "Send in" | "Hand in" | "Bring in" | "Provide")
                    && !topic.tags.intersects(Tag::OBJECT | Tag::KIT) =>
            {
                name.push_text("items");
                name.push_purpose(topic);
            }
            (None, Some(topic)) => name.push_name(topic),
            (None, None) if self.is_clear() => {
                name.text = self
                    .verb
                    .trim_end_matches(" about")
                    .trim_end_matches(" for")
                    .trim_end_matches(" of")
                    .trim_end_matches(" on")
                    .trim_end_matches(" with")
                    .to_owned()
            }
            (None, None) => return None,
        }
        if !self.is_clear() {
            name.push_text("deadline");
        }
        Some(name)
    }

    /// "Pay £50 deposit for residential", "Pay £9.50 and return slip for farm trip", "Pay £91 dinner money".
    fn name_payment(&self, amount_pence: Option<i32>, topic: Option<&Name>) -> Name {
        let mut name = Name::from_label(PAY, Tag::PAYMENT);
        name.push_text(&amount_pence.map(format_amount).unwrap_or_default());
        let form = self.object.as_ref().filter(|_| self.is_reply_form);
        let is_better_than_topic = |object: &&Name| {
            let is_thing = object
                .tags
                .intersects(Tag::PAYMENT | Tag::OBJECT | Tag::KIT)
                && !object.text.contains("cost");
            topic.is_none_or(|topic| self.is_specific && is_thing && !topic.is_related(object))
        };
        let purpose = self
            .object
            .as_ref()
            .filter(|_| form.is_none())
            .filter(is_better_than_topic)
            .or(topic.filter(|topic| form.is_none_or(|form| form.text != topic.text)));
        name.push_text(
            self.payment_stage
                .filter(|stage| !purpose.is_some_and(|purpose| purpose.text.contains(stage)))
                .unwrap_or_default(),
        );
        if let Some(form) = form {
            name.push_text("and return");
            name.push_name(form);
        }
        match purpose {
            Some(purpose)
                if purpose.tags.contains(Tag::PAYMENT)
                    && form.is_none()
                    && self
                        .payment_stage
                        .is_none_or(|stage| purpose.text.contains(stage)) =>
            {
                name.push_name(purpose)
            }
            Some(purpose) => name.push_purpose(purpose),
            None => {}
        }
        name
    }
}

fn format_amount(pence: i32) -> String {
    match (pence / 100, pence % 100) {
        (0, pence) => format!("{pence}p"),
        (pounds, 0) => format!("£{pounds}"),
        (pounds, pence) => format!("£{pounds}.{pence:02}"),
    }
}
