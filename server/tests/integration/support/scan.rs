//! Searches everything that the server has stored.

use std::path::Path;

use bookbag_server::database::build_statement;
use sea_orm::ConnectionTrait;

use super::TestApp;

impl TestApp {
    /// Every table of every schema, the job queue's included.
    pub async fn list_tables(&self) -> Vec<String> {
        let sql = "SELECT schemaname || '.' || tablename FROM pg_tables
                   WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1";
        let rows = self
            .state
            .database
            .query_all_raw(build_statement(sql, []))
            .await
            .unwrap();
        rows.iter()
            .map(|row| row.try_get_by_index(0).unwrap())
            .collect()
    }

    /// Finds `text` in any letter case, and also in `bytea` columns, which print as hexadecimal.
    pub async fn list_tables_containing(&self, text: &str) -> Vec<String> {
        let hex: String = text.bytes().map(|byte| format!("{byte:02x}")).collect();
        let mut matching_tables = Vec::new();
        for table in self.list_tables().await {
            let rows = format!(
                "{table} AS stored WHERE stored::text ILIKE ANY (ARRAY['%{text}%', '%{hex}%'])"
            );
            if self.count_rows(&rows).await > 0 {
                matching_tables.push(table);
            }
        }
        matching_tables
    }

    pub fn count_stored_objects(&self) -> usize {
        count_files(self.file_directory.path())
    }
}

fn count_files(path: &Path) -> usize {
    if path.is_file() {
        return 1;
    }
    path.read_dir()
        .unwrap()
        .map(|entry| count_files(&entry.unwrap().path()))
        .sum()
}
