//! A child's year group as a parent types it.

use super::YearSet;
use crate::entity::parse_years;
use crate::lexer::tokenize;
use crate::token::Token;

/// The year groups whose successor is not the next number. `None` ends school.
const IRREGULAR_SUCCESSORS: [(&str, Option<&str>); 6] = [
    ("N", Some("Reception")),
    ("R", Some("Year 1")),
    ("P7", Some("S1")),
    ("S6", None),
    ("Y13", None),
    ("Y14", None),
];

/// Returns the years that `year_group` names: none for text that is no year group.
pub fn parse_year_group(year_group: &str) -> YearSet {
    let tokens = tokenize(year_group);
    if let Some((years, _)) = (0..tokens.len()).find_map(|index| parse_years(&tokens, index)) {
        return years;
    }
    match tokens.first().and_then(Token::as_count) {
        Some(number) => YearSet::from_number(number),
        None if year_group.trim().eq_ignore_ascii_case("r") => YearSet::parse("R"),
        None => YearSet::default(),
    }
}

/// Returns the year group after `year_group` in the same form ("Y3" gives "Y4"), or `None` for a
/// final year and for text that names no single year.
pub fn next_year_group(year_group: &str) -> Option<String> {
    let year_group = year_group.trim();
    let years = parse_year_group(year_group);
    let tokens = tokenize(year_group);
    if let Some((_, successor)) = IRREGULAR_SUCCESSORS
        .iter()
        .find(|(code, _)| YearSet::parse(code) == years)
    {
        let successor = match (*successor, tokens.first()?.term.text) {
            (_, "meithrin") => Some("Derbyn"),
            (_, "derbyn") => Some("Blwyddyn 1"),
            (_, "elc") => Some("P1"),
            (successor, _) => successor,
        };
        return successor.map(str::to_owned);
    }
    if tokens.first()?.is("lower sixth") {
        return Some("Upper Sixth".to_owned());
    }
    let (token, number) = tokens
        .iter()
        .find_map(|token| Some((token, token.as_count()?)))?;
    let is_single_year = !years.is_empty() && (years - YearSet::from_number(number)).is_empty();
    let is_last_token = token.end == year_group.len();
    (is_single_year && is_last_token && number < 13)
        .then(|| format!("{}{}", &year_group[..token.start], number + 1))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_numbered_year_keeps_its_form() {
        for (current, next) in [
            ("Year 3", "Year 4"),
            ("y9", "y10"),
            ("P4", "P5"),
            ("Primary 5", "Primary 6"),
            ("S2", "S3"),
            ("Blwyddyn 2", "Blwyddyn 3"),
            ("3", "4"),
            (" Yr 6 ", "Yr 7"),
        ] {
            assert_eq!(next_year_group(current).as_deref(), Some(next));
        }
    }

    #[test]
    fn the_last_year_of_a_stage_leads_to_the_next_stage() {
        for (current, next) in [
            ("Nursery", "Reception"),
            ("reception", "Year 1"),
            ("YR", "Year 1"),
            ("Derbyn", "Blwyddyn 1"),
            ("P7", "S1"),
            ("Lower Sixth", "Upper Sixth"),
        ] {
            assert_eq!(next_year_group(current).as_deref(), Some(next));
        }
    }

    #[test]
    fn a_final_year_has_no_successor() {
        for year_group in ["Year 13", "Year 14", "S6", "Upper Sixth"] {
            assert_eq!(next_year_group(year_group), None);
        }
    }

    #[test]
    fn text_that_names_no_single_year_has_no_successor() {
        for year_group in ["", "Oak", "KS2", "Y3/4", "EYFS", "2026"] {
            assert_eq!(next_year_group(year_group), None, "{year_group}");
        }
    }
}
