//! A household's children.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entity::child;
use crate::input::{clean_line, define_text_type, discard_blank};

define_text_type!(FirstName, clean_line, 1..=30);
define_text_type!(GroupName, clean_line, 0..=30);

/// A colour as `#rrggbb`.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^#[0-9a-fA-F]{6}$")]
pub struct HexColour(String);

impl TryFrom<String> for HexColour {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let digits = text.strip_prefix('#').unwrap_or_default();
        let is_valid = digits.len() == 6 && digits.bytes().all(|byte| byte.is_ascii_hexdigit());
        is_valid
            .then(|| Self(text.to_lowercase()))
            .ok_or("colour must have the form #rrggbb")
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChildDetails {
    first_name: FirstName,
    year_group: Option<GroupName>,
    class_name: Option<GroupName>,
    colour: HexColour,
}

impl ChildDetails {
    pub fn into_model(self, id: Uuid, household_id: Uuid, school_id: Uuid) -> child::Model {
        child::Model {
            id,
            household_id,
            school_id,
            first_name: self.first_name.0,
            year_group: self.year_group.and_then(|name| discard_blank(name.0)),
            class_name: self.class_name.and_then(|name| discard_blank(name.0)),
            colour: self.colour.0,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Child {
    id: Uuid,
    first_name: String,
    #[schema(required)]
    year_group: Option<String>,
    #[schema(required)]
    class_name: Option<String>,
    colour: String,
    school_id: Uuid,
}

impl From<child::Model> for Child {
    fn from(child: child::Model) -> Self {
        Self {
            id: child.id,
            first_name: child.first_name,
            year_group: child.year_group,
            class_name: child.class_name,
            colour: child.colour,
            school_id: child.school_id,
        }
    }
}
