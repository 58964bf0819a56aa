//! The feed URL that a member types or pastes.

use serde::Deserialize;
use url::Url;
use utoipa::ToSchema;

use crate::input::check_length;

const MAX_URL_LENGTH: usize = 2_000;

/// An http, https or webcal URL. One with no scheme means https, and a blank one means no feed.
#[derive(Debug, Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(max_length = 2000)]
pub struct FeedUrl(String);

impl FeedUrl {
    pub fn into_option(self) -> Option<String> {
        crate::input::discard_blank(self.0)
    }
}

impl TryFrom<String> for FeedUrl {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let text = text.trim().trim_matches(['<', '>', '"']);
        if text.is_empty() {
            return Ok(Self(String::new()));
        }
        let url = match text.split_once("://") {
            Some((scheme, rest)) if scheme.eq_ignore_ascii_case("webcals") => {
                Url::parse(&format!("https://{rest}"))
            }
            Some(_) => Url::parse(text),
            None => Url::parse(&format!("https://{text}")),
        };
        let url = url
            .ok()
            .filter(|url| matches!(url.scheme(), "http" | "https" | "webcal") && url.has_host())
            .ok_or("expected an http, https or webcal URL")?;
        check_length(url.into(), 0..=MAX_URL_LENGTH).map(Self)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_url(text: &str) -> Result<Option<String>, String> {
        FeedUrl::try_from(text.to_owned()).map(FeedUrl::into_option)
    }

    #[test]
    fn pasted_forms_give_the_same_url() {
        for text in [
            " https://school.example/a.ics\n",
            "school.example/a.ics",
            "<HTTPS://School.example/a.ics>",
            "webcals://school.example/a.ics",
        ] {
            assert_eq!(
                parse_url(text),
                Ok(Some("https://school.example/a.ics".to_owned())),
                "{text}"
            );
        }
    }

    #[test]
    fn blank_text_means_no_feed() {
        assert_eq!(parse_url("  "), Ok(None));
    }

    #[test]
    fn other_schemes_and_plain_words_are_refused() {
        for text in [
            "file:///calendar.ics",
            "ftp://school.example/a.ics",
            "our school calendar",
            "webcal://",
        ] {
            assert!(parse_url(text).is_err(), "{text}");
        }
    }
}
