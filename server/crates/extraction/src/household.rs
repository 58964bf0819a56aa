//! The household facts that extraction matches a letter against.

use chrono_tz::Tz;
use uuid::Uuid;

#[derive(Debug, Clone)]
pub struct Household {
    pub time_zone: Tz,
    pub schools: Vec<School>,
    pub children: Vec<Child>,
}

#[derive(Debug, Clone)]
pub struct School {
    pub id: Uuid,
    pub name: String,
    /// Lower-case domains from which earlier letters of this school were sent.
    pub sender_domains: Vec<String>,
}

#[derive(Debug, Clone)]
pub struct Child {
    pub id: Uuid,
    pub first_name: String,
    /// As the parent typed it: "Year 3", "Y3", "P4", "Reception".
    pub year_group: Option<String>,
    pub class_name: Option<String>,
    pub school_id: Uuid,
}
