//! Names the day on which bookings open or tickets go on sale.

use super::Namer;
use crate::title::Name;
use crate::title::phrase::find_noun_phrases;
use crate::token::{Token, TokenSlice};
use crate::vocabulary::Tag;

impl Namer<'_> {
    /// Names the opening of bookings, if the clause states one. `has_dominant_event` is
    /// whether it plainly dates another event, whose doors are what opens.
    pub(super) fn name_booking_opening(&self, has_dominant_event: bool) -> Option<Name> {
        let words = self.words;
        let is_opening =
            (!has_dominant_event && states_opening(words)) || self.is_bookable_from_date();
        if !is_opening {
            return None;
        }
        let is_sale = words.iter().any(|token| token.is("ticket"));
        let label = if is_sale {
            "tickets go on sale"
        } else {
            "booking opens"
        };
        // The "raffle" of "raffle tickets".
        let modifiers = find_noun_phrases(words).find_map(|phrase| {
            let (last, modifiers) = words[phrase].split_last()?;
            last.is_any(&["booking", "ticket"]).then_some(modifiers)
        });
        let mut name = Name::from_label(label, Tag::BOOKING);
        if let Some(modifiers) =
            modifiers.filter(|tokens| tokens.collect_tags().contains(Tag::EVENT))
        {
            name.text = format!(
                "{} {label}",
                Name::from_tokens(&self.document.text, modifiers).text
            );
        }
        Some(name)
    }

    /// "Appointments can be booked from Monday".
    fn is_bookable_from_date(&self) -> bool {
        self.words
            .collect_tags()
            .intersects(Tag::BOOKING | Tag::PLATFORM)
            && self
                .mention
                .get_lead(self.document)
                .iter()
                .any(|token| token.is("from"))
            && self
                .words
                .iter()
                .any(|token| token.is_any(&["booked", "book"]) && token.has(Tag::ACTION))
    }
}

/// "Booking opens on Monday", but not "booking is now open".
fn states_opening(words: &[Token]) -> bool {
    let is_booking =
        |token: &Token| token.has(Tag::PLATFORM) || token.is_any(&["booking", "ticket"]);
    words.iter().any(is_booking)
        && (0..words.len()).any(|index| {
            words[index].is_any(&["open", "go live", "goes live", "on sale"])
                && !words.before(index, 1).is_any(&["now", "is now", "are now"])
        })
}
