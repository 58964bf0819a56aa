//! Reads dated occurrences from an iCalendar feed.
