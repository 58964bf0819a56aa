//! Gives the sentences of a letter on one subject to the events that they concern.

use super::{DateRole, Statement, section::Section, theme::Theme};
use crate::language::{Cue, is_preparation};

/// A statement and the index of its section.
struct Entry<'a> {
    statement: Statement<'a>,
    section_index: usize,
}

/// After a run of dates for several classes or papers, the sentences that follow hold for each of them.
pub fn share_closing_sentences(sections: &mut [Section]) {
    let mut statements: Vec<_> = (0..sections.len())
        .flat_map(|section_index| {
            let statements = sections[section_index].statements.iter().cloned();
            statements.map(move |statement| Entry {
                statement,
                section_index,
            })
        })
        .collect();
    statements.sort_by_key(|entry| entry.statement.span.as_ref().map(|span| span.start));
    let runs: Vec<_> = statements
        .chunk_by(|left, right| left.statement.is_dated_event() == right.statement.is_dated_event())
        .collect();
    for pair in runs.windows(2) {
        let (dated, closing) = (pair[0], pair[1]);
        if dated.len() < 2 || !dated[0].statement.is_dated_event() || !is_series(dated, sections) {
            continue;
        }
        for sentence in closing
            .iter()
            .map(|entry| &entry.statement)
            .filter(|sentence| is_about_all(sentence, dated))
        {
            for entry in dated {
                let statements = &mut sections[entry.section_index].statements;
                if statements.iter().all(|other| other.span != sentence.span) {
                    statements.push(Statement {
                        items: Vec::new(),
                        ..sentence.clone()
                    });
                }
            }
        }
    }
}

/// Whether no two of `dated` are different kinds of occasion.
fn is_series(dated: &[Entry], sections: &[Section]) -> bool {
    let list_themes = || {
        dated
            .iter()
            .map(|entry| &sections[entry.section_index].theme)
    };
    list_themes()
        .filter(|theme| !theme.occasions.is_empty())
        .all(|theme| list_themes().all(|other| !other.differs_from(theme)))
}

/// Whether `sentence` is prose that singles out none of `dated`.
fn is_about_all(sentence: &Statement, dated: &[Entry]) -> bool {
    let named = dated
        .iter()
        .filter(|entry| sentence.theme.count_shared_terms(&entry.statement.theme) > 0);
    sentence.text.ends_with(['.', '!']) && named.count() != 1
}

/// Joins to the letter's main event each section that has no date, occasion or price of its own.
pub fn join_loose_sections(sections: &mut Vec<Section>, title: &Theme) {
    let is_main = |section: &Section| {
        let occasions = &section.theme.occasions;
        section.is_dated()
            && (section.theme.refers_to(title)
                || section.theme.has_only_activities()
                    && !occasions.iter().any(|term| is_preparation(term)))
    };
    let is_loose = |section: &mut Section| {
        let has_any = |is_met: fn(&Statement) -> bool| section.statements.iter().any(is_met);
        let is_price_of_extra = has_any(|statement| !statement.amounts.is_empty())
            && !has_any(|statement| statement.has_date(DateRole::Deadline));
        !section.is_dated()
            && !section.theme.differs_from(title)
            && !is_price_of_extra
            && !has_any(|statement| statement.cues.has(Cue::TopicShift) || statement.is_change())
    };
    if sections.iter().filter(|section| is_main(section)).count() != 1 {
        return;
    }
    let loose_sections: Vec<_> = sections.extract_if(.., is_loose).collect();
    if let Some(main) = sections.iter_mut().find(|section| is_main(section)) {
        main.statements.extend(
            loose_sections
                .into_iter()
                .flat_map(|section| section.statements),
        );
    }
}
