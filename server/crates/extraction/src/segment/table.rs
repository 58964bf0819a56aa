//! Rebuilds the rows of a table whose cells were flattened onto separate lines.

use std::ops::Range;

use super::cell::{Cell, classify_cell};
use super::{Role, Sentence};
use crate::token::{BULLET, Case, Gap, Token};
use crate::vocabulary::Tag;

/// The most lines between two dates of one table.
const MAX_CELL_COUNT: usize = 5;

pub fn join_cells(tokens: &[Token], mut sentences: Vec<Sentence>) -> Vec<Sentence> {
    let dated_rows = sentences.iter().filter(|sentence| sentence.is_dated_row());
    if dated_rows.count() < 2 {
        return sentences;
    }
    let cells: Vec<_> = sentences
        .iter()
        .map(|sentence| classify_cell(tokens, sentence))
        .collect();
    let mut rows = Vec::new();
    let mut columns = Vec::new();
    let mut table_end = 0;
    while let Some(dates) = find_date_cells(&cells, table_end) {
        let table = Table {
            tokens,
            sentences: &sentences,
            cells: &cells,
            start: table_end,
        };
        match table.find_name_column(&dates) {
            Some(names) => columns.extend(dates.iter().copied().zip(names)),
            None => rows.extend(table.find_rows(&dates)),
        }
        table_end =
            (dates[dates.len() - 1] + 1).max(rows.last().map_or(0, |row: &Range<usize>| row.end));
    }
    if rows.is_empty() && columns.is_empty() {
        return sentences;
    }
    for &(_, name) in &columns {
        sentences[name].role = Role::Row;
    }
    merge_rows(sentences, &rows, &columns)
}

fn merge_rows(
    sentences: Vec<Sentence>,
    rows: &[Range<usize>],
    columns: &[(usize, usize)],
) -> Vec<Sentence> {
    let mut merged: Vec<Sentence> = Vec::with_capacity(sentences.len());
    let mut merged_indexes = Vec::with_capacity(sentences.len());
    let mut rows = rows.iter().peekable();
    for (index, sentence) in sentences.into_iter().enumerate() {
        while rows.next_if(|row| row.end <= index).is_some() {}
        match merged.last_mut() {
            Some(row) if rows.peek().is_some_and(|row| row.start < index) => {
                row.tokens.end = sentence.tokens.end;
                row.tags |= sentence.tags;
                row.role = if sentence.role == Role::Prose
                    && row.tokens.len() == sentence.tokens.len() + 1
                {
                    Role::Prose
                } else {
                    Role::Row
                };
            }
            _ => merged.push(sentence),
        }
        merged_indexes.push(merged.len() - 1);
    }
    for &(date, name) in columns {
        merged[merged_indexes[date]].name_cell = Some(merged_indexes[name]);
    }
    merged
}

/// Returns the date cells of the next table from `start`. A lone date is no table, and a lone entry
/// does not end one.
fn find_date_cells(cells: &[Cell], start: usize) -> Option<Vec<usize>> {
    let mut dates: Vec<usize> = Vec::new();
    for (index, cell) in cells.iter().enumerate().skip(start) {
        let repeats_entry = *cell == Cell::Entry && cells.get(index + 1) == Some(&Cell::Entry);
        if *cell == Cell::Other
            || repeats_entry
            || dates
                .last()
                .is_some_and(|last| index - last > MAX_CELL_COUNT + 1)
        {
            if dates.len() > 1 {
                break;
            }
            dates.clear();
        }
        if *cell == Cell::Date {
            dates.push(index);
        }
    }
    (dates.len() > 1).then_some(dates)
}

struct Table<'a> {
    tokens: &'a [Token],
    sentences: &'a [Sentence],
    cells: &'a [Cell],
    /// The first sentence that no earlier table holds.
    start: usize,
}

impl Table<'_> {
    fn is_cell(&self, index: usize, cell: Cell) -> bool {
        index >= self.start && self.cells.get(index) == Some(&cell)
    }

    fn starts_paragraph(&self, index: usize) -> bool {
        self.sentences
            .get(index)
            .is_none_or(|sentence| self.tokens[sentence.tokens.start].gap == Gap::Paragraph)
    }

    fn starts_line(&self, index: usize) -> bool {
        self.tokens[self.sentences[index].tokens.start].starts_line()
    }

    /// Returns the run-in heading of the sentence `index`, or else `index`.
    fn find_line_start(&self, index: usize) -> usize {
        let has_heading =
            index > 0 && self.is_cell(index - 1, Cell::Text) && !self.starts_line(index);
        index - usize::from(has_heading)
    }

    fn is_name(&self, index: usize) -> bool {
        self.is_cell(index, Cell::Text)
            && self.sentences[index].has(
                Tag::ANY_EVENT
                    | Tag::GROUP
                    | Tag::PAYMENT
                    | Tag::TERM
                    | Tag::RETURN
                    | Tag::SHUT
                    | Tag::OBJECT,
            )
    }

    /// Where all the dates stand together, returns as many names that stand together before or after.
    fn find_name_column(&self, dates: &[usize]) -> Option<Range<usize>> {
        let (first, count) = (dates[0], dates.len());
        if dates[count - 1] - first + 1 != count {
            return None;
        }
        let is_grouped = |index: usize| self.sentences[index].has(Tag::GROUP);
        let is_column = |names: &Range<usize>| {
            names.clone().all(|index| self.is_cell(index, Cell::Text))
                && (names.clone().all(is_grouped)
                    || names.clone().filter(|&index| self.is_name(index)).count() * 2 > count)
        };
        let before = |title_count| {
            first
                .checked_sub(count + title_count)
                .map(|start| start..start + count)
        };
        let after =
            |title_count| Some(first + count + title_count..first + 2 * count + title_count);
        let is_group_column =
            |names: &Range<usize>| is_column(names) && names.clone().all(is_grouped);
        let candidates = [before(0), before(1), after(0), after(1)];
        let mut candidates = candidates.into_iter().flatten();
        candidates
            .clone()
            .find(is_group_column)
            .or_else(|| candidates.find(is_column))
    }

    /// Returns the sentences of each row of the table whose date cells are `dates`.
    fn find_rows(&self, dates: &[usize]) -> Vec<Range<usize>> {
        let (first, last) = (dates[0], dates[dates.len() - 1]);
        if self.is_list_of_dates(dates) {
            return Vec::new();
        }
        if let Some(rows) = self.find_titled_rows(dates) {
            return rows;
        }
        let is_spaced = dates.iter().all(|&date| {
            (date == first || self.starts_paragraph(date) || self.is_cell(date - 1, Cell::Entry))
                && self.starts_paragraph(date + 1)
        });
        if !self.is_name_first(dates, is_spaced) {
            return dates
                .iter()
                .map(|&date| date..self.find_row_end(date, date == last, is_spaced))
                .collect();
        }
        let mut row_end = self.start;
        let find_row = |&date: &usize| {
            let is_described = || {
                self.is_cell(date - 1, Cell::Prose)
                    && self.starts_line(date - 1)
                    && !self.starts_paragraph(date)
            };
            // The line above several dates is the heading of them all.
            let has_name = date > row_end
                && !self.is_cell(date + 1, Cell::Date)
                && (self.is_cell(date - 1, Cell::Text) || is_described());
            let has_two_names = has_name
                && date > row_end + 1
                && date != first
                && self.is_name(date - 2)
                && !self.starts_paragraph(date - 1);
            let has_run_in_heading =
                has_name && date > row_end + 1 && self.find_line_start(date - 1) < date - 1;
            row_end = self.skip_times(date + 1);
            date - usize::from(has_name) - usize::from(has_two_names || has_run_in_heading)..row_end
        };
        dates.iter().map(find_row).collect()
    }

    /// Whether over two thirds of `dates` stand on consecutive lines, so that the lines between them are headings.
    fn is_list_of_dates(&self, dates: &[usize]) -> bool {
        let continues_list = |index: usize| {
            index > 0
                && self.is_cell(index - 1, Cell::Date)
                && self.is_cell(index, Cell::Date)
                && !self.starts_paragraph(index)
        };
        let is_listed = |date: &&usize| continues_list(**date) || continues_list(**date + 1);
        dates.windows(2).all(|pair| pair[1] == pair[0] + 1)
            || dates.iter().filter(is_listed).count() * 3 > dates.len() * 2
    }

    /// Returns the rows of a table with evenly spaced `dates` and a title for each of its columns.
    fn find_titled_rows(&self, dates: &[usize]) -> Option<Vec<Range<usize>>> {
        let column_count = dates[1] - dates[0];
        let date_title = dates[0].checked_sub(column_count)?;
        let is_title = |index: usize| index >= self.start && self.is_column_title(index);
        let date_column = (0..date_title)
            .rev()
            .take(column_count - 1)
            .take_while(|&index| {
                is_title(index) && self.sentences[index].has(Tag::FIELD | Tag::PAYMENT)
            })
            .count();
        let find_row = |&date: &usize| date - date_column..date - date_column + column_count;
        let is_cell_of_row = |index: usize| {
            [Cell::Date, Cell::Time, Cell::Text, Cell::Header]
                .into_iter()
                .any(|cell| self.is_cell(index, cell))
        };
        let is_regular = self.sentences[date_title].has(Tag::DATE_FIELD | Tag::DUE)
            && find_row(&date_title).all(is_title)
            && dates
                .windows(2)
                .all(|pair| pair[1] - pair[0] == column_count)
            && dates.iter().flat_map(find_row).all(is_cell_of_row);
        is_regular.then(|| dates.iter().map(find_row).collect())
    }

    /// Skips up to `MAX_CELL_COUNT` time cells from `start`.
    fn skip_times(&self, start: usize) -> usize {
        let limit = start + MAX_CELL_COUNT;
        (start..limit)
            .find(|&index| !self.is_cell(index, Cell::Time))
            .unwrap_or(limit)
    }

    /// Whether names stand above their dates. The lines at the two ends of the table tell: one
    /// belongs to it only if it is spaced like the lines inside.
    fn is_name_first(&self, dates: &[usize], is_spaced: bool) -> bool {
        let Some(above) = dates[0]
            .checked_sub(1)
            .filter(|&above| self.is_cell(above, Cell::Text))
        else {
            return false;
        };
        let is_above_set_apart = self.starts_paragraph(dates[0]) && !is_spaced;
        let dates_open_paragraphs = !self.starts_paragraph(dates[0])
            && dates[1..].iter().all(|&date| self.starts_paragraph(date));
        if is_above_set_apart
            || dates_open_paragraphs
            || self.has_date_column_first(dates[0], dates[1] - dates[0])
        {
            return false;
        }
        let below = self.skip_times(dates[dates.len() - 1] + 1);
        let is_below_set_apart = self.starts_paragraph(below)
            && !is_spaced
            && !self.starts_paragraph(self.skip_times(dates[0] + 1));
        let ends_with_date = !self.is_cell(below, Cell::Text) || is_below_set_apart;
        let [first_name, second_name] =
            [above, dates[1] - 1].map(|index| self.find_line_start(index));
        if self.starts_paragraph(dates[0]) {
            return ends_with_date && self.is_name(first_name);
        }
        let names_open_paragraphs = dates[1..]
            .iter()
            .all(|&date| self.starts_paragraph(self.find_line_start(date - 1)));
        let has_name_below = self.is_name(below) && !self.starts_paragraph(below);
        let has_name_above =
            self.is_name(first_name) && !self.is_table_title(first_name, second_name);
        let has_names_in_capitals = || {
            self.is_in_capitals(first_name)
                && self.is_in_capitals(second_name)
                && !self.is_in_capitals(below)
        };
        ends_with_date
            || names_open_paragraphs
            || (has_name_above && !has_name_below)
            || has_names_in_capitals()
    }

    fn list_words(&self, index: usize) -> impl Iterator<Item = &Token> {
        let tokens = &self.tokens[self.sentences[index].tokens.clone()];
        tokens.iter().filter(|token| token.is_word())
    }

    fn is_in_capitals(&self, index: usize) -> bool {
        self.list_words(index).next().is_some()
            && self.list_words(index).all(|word| word.case == Case::Upper)
    }

    fn is_bulleted(&self, index: usize) -> bool {
        self.sentences.get(index).is_some_and(|sentence| {
            self.tokens[sentence.tokens.start].is_any_symbol(&['-', BULLET])
        })
    }

    /// Whether the line `index` is a table's title: it is in capitals or names a term, unlike the entry `other`.
    fn is_table_title(&self, index: usize, other: usize) -> bool {
        let is_term_name = self.list_words(index).all(|word| word.has(Tag::TERM_NAME));
        let is_distinct = (self.is_in_capitals(index) && !self.is_in_capitals(other))
            || (is_term_name && !self.sentences[other].has(Tag::TERM | Tag::CLOSURE));
        is_distinct && self.list_words(index).next().is_some()
    }

    /// Whether the column titles above the first date, `first`, start with "Date".
    fn has_date_column_first(&self, first: usize, column_count: usize) -> bool {
        let Some(title) = first
            .checked_sub(column_count)
            .filter(|&title| self.is_cell(title, Cell::Header))
        else {
            return false;
        };
        let follows_field = title > 0
            && self.is_column_title(title - 1)
            && self.sentences[title - 1].has(Tag::FIELD);
        self.sentences[title].has(Tag::DATE_FIELD) && self.is_column_title(title) && !follows_field
    }

    /// Whether the line `index` is a heading of one token.
    fn is_column_title(&self, index: usize) -> bool {
        let sentence = &self.sentences[index];
        sentence.role == Role::Heading && sentence.tokens.len() == 1
    }

    /// Returns the end of the row that starts with the cell `date`.
    fn find_row_end(&self, date: usize, is_last: bool, is_spaced: bool) -> usize {
        let mut has_name = false;
        let is_in_row = |index: &usize| {
            let is_adjacent = !self.starts_paragraph(*index)
                || (is_spaced && !(has_name && is_last))
                || (*index == date + 1 && self.is_bulleted(*index));
            let is_part = match self.cells.get(*index) {
                Some(Cell::Time) => true,
                Some(Cell::Text) => {
                    !(has_name && is_last && self.starts_line(*index))
                        || self.sentences[*index].has(Tag::GROUP)
                            && self.sentences[*index].has(Tag::ANY_EVENT)
                        || self.sentences[*index].has(Tag::TIME)
                        || (self.is_bulleted(date + 1) && self.is_bulleted(*index))
                }
                Some(Cell::Prose) => !has_name,
                _ => false,
            };
            has_name |= !self.is_cell(*index, Cell::Time);
            is_adjacent && is_part
        };
        date + 1
            + (date + 1..=date + MAX_CELL_COUNT)
                .take_while(is_in_row)
                .count()
    }
}
