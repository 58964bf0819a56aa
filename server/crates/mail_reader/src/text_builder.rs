//! Builds plain text from a document's blocks and tables, with one table row on each line.

use std::mem;

const CELL_SEPARATOR: &str = " | ";
/// A cell above either limit holds page layout or several entries, so it keeps its own lines.
const MAX_DATA_CELL_LINES: usize = 4;
const MAX_DATA_CELL_BYTES: usize = 400;
/// Text is copied once for each enclosing table, so deeper tables are read as plain blocks.
const MAX_TABLE_DEPTH: usize = 24;

#[derive(Default)]
pub(crate) struct TextBuilder {
    /// The innermost open cell, or the document outside any table.
    text: String,
    tables: Vec<Table>,
    ignored_table_count: usize,
}

struct Table {
    /// The text before the table, followed by its finished rows.
    outer_text: String,
    row_cells: Vec<String>,
}

impl TextBuilder {
    /// Appends `text` with each run of white space collapsed to one space.
    pub fn push_text(&mut self, text: &str) {
        for character in text.chars() {
            if !character.is_whitespace() {
                self.text.push(character);
            } else if !self.text.is_empty() && !self.text.ends_with([' ', '\n']) {
                self.text.push(' ');
            }
        }
    }

    pub fn break_line(&mut self) {
        self.text.push('\n');
    }

    pub fn end_line(&mut self) {
        if !self.text.is_empty() && !self.text.ends_with('\n') {
            self.break_line();
        }
    }

    pub fn end_paragraph(&mut self) {
        self.end_line();
        if !self.text.ends_with("\n\n") {
            self.break_line();
        }
    }

    pub fn start_table(&mut self) {
        self.end_line();
        if self.tables.len() == MAX_TABLE_DEPTH {
            self.ignored_table_count += 1;
            return;
        }
        self.tables.push(Table {
            outer_text: mem::take(&mut self.text),
            row_cells: Vec::new(),
        });
    }

    pub fn end_cell(&mut self) {
        match self.tables.last_mut() {
            Some(table) if self.ignored_table_count == 0 => {
                let cell = mem::take(&mut self.text);
                if !cell.trim().is_empty() {
                    table.row_cells.push(cell.trim().to_owned());
                }
            }
            _ => self.end_line(),
        }
    }

    pub fn end_row(&mut self) {
        self.end_cell();
        if let Some(table) = self.tables.last_mut()
            && !table.row_cells.is_empty()
        {
            let row = format_row(&mem::take(&mut table.row_cells));
            table.outer_text.push_str(&row);
            table.outer_text.push('\n');
        }
    }

    pub fn end_table(&mut self) {
        self.end_row();
        if self.ignored_table_count > 0 {
            self.ignored_table_count -= 1;
        } else if let Some(table) = self.tables.pop() {
            self.text = table.outer_text;
        }
        self.end_paragraph();
    }

    pub fn finish(mut self) -> String {
        while !self.tables.is_empty() {
            self.end_table();
        }
        self.text.trim().to_owned()
    }
}

fn format_row(cells: &[String]) -> String {
    let is_data_cell = |cell: &String| {
        cell.len() <= MAX_DATA_CELL_BYTES
            && !cell.contains(CELL_SEPARATOR)
            && cell.lines().filter(|line| !line.is_empty()).count() <= MAX_DATA_CELL_LINES
    };
    if cells.len() == 1 || !cells.iter().all(is_data_cell) {
        return cells.join("\n\n");
    }
    let one_line_cells: Vec<String> = cells
        .iter()
        .map(|cell| cell.split_whitespace().collect::<Vec<_>>().join(" "))
        .collect();
    one_line_cells.join(CELL_SEPARATOR)
}
