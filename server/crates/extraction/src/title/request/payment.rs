//! Reads whether a request asks for money, and for which part of a price.

use super::action::{has_pro_form, is_pro_form, is_purchase};
use super::antecedent::refers_to_money;
use super::{PAY, PLAIN_OBJECT, Reader, Request};
use crate::detail::amount::has_cost;
use crate::title::Name;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

/// How many sentences before a request for money can say that it is sponsor money.
const SPONSOR_SENTENCE_COUNT: usize = 6;

impl Reader<'_> {
    /// Whether the request with `verb` and `object` asks for money.
    pub(super) fn is_payment(&self, verb: &str, object: Option<&[Token]>) -> bool {
        let words = self.words;
        let has_pay_verb = (0..words.len()).any(|index| {
            words[index].has(Tag::ACTION)
                && words[index].term.label == PAY
                && !words[index].is_plural
                && !words.before(index, 1).has(Tag::DETERMINER)
        });
        if has_pay_verb {
            return true;
        }
        let is_goods = |object: &[Token]| {
            !object
                .collect_tags()
                .intersects(PLAIN_OBJECT | Tag::ANY_EVENT | Tag::COST)
                || object.iter().any(|token| token.is("ticket"))
        };
        let has_stubs = words.iter().any(|token| token.is("stub"));
        let is_handed_back =
            has_stubs || (matches!(verb, "Return" | "Hand in") && object.is_some_and(is_goods));
        let is_order = verb.is_empty()
            && object.is_some_and(|object| {
                let head = &object[object.len() - 1];
                head.is("booking") || (head.has(Tag::BOOKING) && head.term.object_label != "Book")
            });
        let is_other_action = is_handed_back
            || is_order
            || is_purchase(verb)
            || verb == "Activate"
            || (matches!(verb, "Apply for" | "Claim") && !has_cost(words));
        let clears_debt = verb == "Clear" && self.is_near(Tag::AMOUNT | Tag::PAYMENT | Tag::DEBT);
        let is_priced_stage = words
            .collect_tags()
            .contains(Tag::PAYMENT_STAGE | Tag::AMOUNT);
        clears_debt
            || (is_priced_stage && (is_order || verb == "Book"))
            || (!is_other_action && self.is_priced(object))
    }

    /// Whether the request's sentence, or the one before it, has any of `tags`.
    fn is_near(&self, tags: Tag) -> bool {
        let previous = self.document.list_preceding(self.sentence, 1);
        previous
            .chain([self.sentence])
            .any(|index| self.document.sentences[index].has(tags))
    }

    /// Whether the request mentions money that is still to be paid, or refers back to a price.
    fn is_priced(&self, object: Option<&[Token]>) -> bool {
        let words = self.words;
        let is_settled_or_voucher = |token: &Token| {
            (token.has(Tag::SETTLED) && !token.is("received"))
                || token.is_any(&["token", "voucher"])
        };
        let scope = if self.verb_index.is_some() {
            self.core
        } else {
            words
        };
        let states_money = (scope.collect_tags().contains(Tag::PAYMENT) || has_cost(words))
            && !words.iter().any(is_settled_or_voucher);
        if states_money {
            return true;
        }
        let pro_form = (0..self.core.len()).find(|&index| {
            is_pro_form(self.core, index)
                || self.core[index]
                    .term
                    .tags
                    .contains(Tag::PRO_FORM | Tag::ACTION)
        });
        let has_open_reference = pro_form.is_some_and(|index| {
            object.is_none_or(|object| object[0].start > self.core[index].start)
        }) || words.iter().any(|token| token.is("donation"));
        let is_bill_date = object.is_none()
            && words.at(0).is_any(&["due", "due date", "payable"])
            && self.is_near(Tag::AMOUNT);
        is_bill_date
            || (object.is_none() && has_cost(self.clause) && self.verb_index.is_none())
            || (has_open_reference && refers_to_money(self.document, self.sentence, self.lead))
    }

    /// Reads "deposit" or the like from the request, or from the price that it refers back to.
    pub(super) fn read_payment_stage(&self) -> Option<&'static str> {
        let refers_back = has_pro_form(self.core) && !has_cost(self.words);
        let previous = self
            .document
            .list_preceding(self.sentence, usize::from(refers_back))
            .filter(|&index| {
                let other = &self.document.sentences[index];
                other.has(Tag::AMOUNT) && !other.has(Tag::DATE)
            })
            .flat_map(|index| self.document.get_words(index))
            .filter(|token| token.is_any(&["deposit", "balance", "instalment"]));
        self.words
            .iter()
            .chain(previous)
            .find(|token| token.has(Tag::PAYMENT_STAGE))
            .map(|token| token.term.text)
    }

    /// Reads a request for money that was raised, which has no price.
    pub(super) fn read_sponsor_money(&self) -> Option<Request> {
        let names_money = |token: &Token| {
            token.term.text.ends_with("money") || token.is_any(&["cash", "sponsorship"])
        };
        let is_sponsored = |index: usize| {
            let mut words = self.document.get_words(index).iter();
            words.any(|token| token.term.text.starts_with("sponsor"))
        };
        let nearby = self
            .document
            .list_preceding(self.sentence, SPONSOR_SENTENCE_COUNT);
        let is_sponsor_money = self.clause.iter().any(names_money)
            && nearby
                .chain(self.document.get_subject())
                .chain([self.sentence])
                .any(is_sponsored)
            && !has_cost(self.clause)
            && !self
                .clause
                .iter()
                .any(|token| token.has(Tag::DEBT) || token.is_any(&["raffle", "stub"]));
        is_sponsor_money.then(|| Request {
            verb: "Hand in",
            object: Some(Name::from_label("sponsor money", Tag::OBJECT)),
            is_specific: true,
            ..Request::default()
        })
    }
}
