//! Words a request as a title.

use super::{PAY, Request};
use crate::title::Name;
use crate::vocabulary::Tag;

impl Request {
    /// Words the request. `topic` is the event or subject that it belongs to.
    pub fn to_name(&self, amount_pence: Option<i32>, topic: Option<&Name>) -> Option<Name> {
        if self.is_payment {
            return Some(self.name_payment(amount_pence, topic));
        }
        if let Some(question) = &self.question {
            return Some(self.name_question(question, topic));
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
        let topic = topic.filter(|_| !self.is_specific || object.is_none());
        match (object, topic) {
            (Some(object), Some(topic)) if covers_object(topic, object) => name.push_name(topic),
            (Some(object), Some(topic)) => {
                name.push_name(object);
                name.push_purpose(topic);
            }
            (Some(object), None) => name.push_name(object),
            (None, Some(topic)) => match self.choose_generic_object(topic) {
                Some(noun) => {
                    name.push_text(noun);
                    name.push_purpose(topic);
                }
                None => name.push_name(topic),
            },
            (None, None) if self.is_clear() => name.text = trim_preposition(self.verb).to_owned(),
            (None, None) => return None,
        }
        if !self.is_clear() {
            name.push_text("deadline");
        }
        Some(name)
    }

    /// "Tell school who is coming (afternoon tea)".
    fn name_question(&self, question: &Name, topic: Option<&Name>) -> Name {
        let mut name = Name::default();
        name.push_text(match self.verb {
            "Reply about" => "Reply to say",
            verb => trim_preposition(verb),
        });
        name.push_name(question);
        if let Some(topic) = topic.filter(|topic| !topic.is_related(question)) {
            name.push_remark(topic);
        }
        name
    }

    /// Returns the noun that the verb needs where the request has no object and `topic` cannot be one.
    fn choose_generic_object(&self, topic: &Name) -> Option<&'static str> {
        match self.verb {
            _ if topic.tags.contains(Tag::OBJECT) => None,
            "Return" | "Complete" | "Sign" | "Submit" => Some("form"),
            "Accept" | "Accept or decline" => Some("offer"),
            "Learn" => Some("words"),
            "Send in" | "Hand in" | "Bring in" | "Provide" if !topic.tags.contains(Tag::KIT) => {
                Some("items")
            }
            _ => None,
        }
    }

    /// "Pay £50 deposit for residential", "Pay £9.50 and return slip for farm trip", "Pay £91 dinner money".
    fn name_payment(&self, amount_pence: Option<i32>, topic: Option<&Name>) -> Name {
        let mut name = Name::from_label(PAY, Tag::PAYMENT);
        name.push_text(&amount_pence.map(format_amount).unwrap_or_default());
        let form = self.object.as_ref().filter(|_| self.is_reply_form);
        let is_better_than_topic = |object: &&Name| {
            let is_known_object = object
                .tags
                .intersects(Tag::PAYMENT | Tag::OBJECT | Tag::KIT)
                && !object.text.contains("cost");
            topic.is_none_or(|topic| {
                self.is_specific && is_known_object && !topic.is_related(object)
            })
        };
        let priced_item = self
            .priced_item
            .as_ref()
            .filter(|item| form.is_none() && topic.is_none_or(|topic| !topic.includes(item)));
        let purpose = self
            .object
            .as_ref()
            .filter(|_| form.is_none())
            .filter(is_better_than_topic)
            .or(priced_item)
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
        let names_payment = |purpose: &Name| {
            purpose.tags.contains(Tag::PAYMENT)
                && self
                    .payment_stage
                    .is_none_or(|stage| purpose.text.contains(stage))
        };
        match purpose {
            Some(purpose) if form.is_none() && names_payment(purpose) => name.push_name(purpose),
            Some(purpose) => name.push_purpose(purpose),
            None => {}
        }
        name
    }
}

/// Whether `topic` already says all that `object` does.
fn covers_object(topic: &Name, object: &Name) -> bool {
    topic.includes(object)
        && topic.tags.contains(object.tags & Tag::OBJECT)
        && topic.is_related(object)
}

/// Returns the "Apply" of "Apply for".
fn trim_preposition(verb: &str) -> &str {
    match verb.rsplit_once(' ') {
        Some((rest, "about" | "for" | "of" | "on" | "with")) => rest,
        _ => verb,
    }
}

fn format_amount(pence: i32) -> String {
    match (pence / 100, pence % 100) {
        (0, pence) => format!("{pence}p"),
        (pounds, 0) => format!("£{pounds}"),
        (pounds, pence) => format!("£{pounds}.{pence:02}"),
    }
}
