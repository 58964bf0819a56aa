//! Converts an HTML body to text. It reads the token stream, which takes linear time at any
//! nesting depth, and never follows a URL.

use std::cell::RefCell;

use html5ever::tokenizer::states::RawKind;
use html5ever::tokenizer::{
    BufferQueue, Tag, TagKind, Token, TokenSink, TokenSinkResult, Tokenizer, TokenizerOpts,
};

use crate::text_builder::TextBuilder;

pub(crate) fn convert_html(html: &str) -> String {
    let input = BufferQueue::default();
    input.push_back(html.into());
    let tokenizer = Tokenizer::new(Sink::default(), TokenizerOpts::default());
    // `feed` stops early only for a script, and the sink never asks to run one.
    let _ = tokenizer.feed(&input);
    tokenizer.end();
    tokenizer.sink.0.into_inner().builder.finish()
}

#[derive(Default)]
struct Sink(RefCell<Converter>);

impl TokenSink for Sink {
    type Handle = ();

    fn process_token(&self, token: Token, _line_number: u64) -> TokenSinkResult<()> {
        let mut converter = self.0.borrow_mut();
        match token {
            Token::CharacterTokens(text) => converter.read_text(&text),
            Token::TagToken(tag) if matches!(&*tag.name, "style" | "script" | "title" | "xml") => {
                converter.is_hidden = tag.kind == TagKind::StartTag && !tag.self_closing;
                if converter.is_hidden {
                    return TokenSinkResult::RawData(RawKind::Rawtext);
                }
            }
            Token::TagToken(tag) => converter.read_tag(&tag),
            _ => {}
        }
        TokenSinkResult::Continue
    }
}

#[derive(Default)]
struct Converter {
    builder: TextBuilder,
    is_hidden: bool,
    is_preformatted: bool,
    is_paragraph_a_line: bool,
}

impl Converter {
    fn read_text(&mut self, text: &str) {
        if self.is_hidden {
            return;
        }
        if !self.is_preformatted {
            return self.builder.push_text(text);
        }
        for (index, line) in text.split('\n').enumerate() {
            if index > 0 {
                self.builder.break_line();
            }
            self.builder.push_text(line);
        }
    }

    fn read_tag(&mut self, tag: &Tag) {
        let is_start = tag.kind == TagKind::StartTag;
        match &*tag.name {
            // A struck-through date is one that no longer applies.
            "s" | "strike" | "del" => return self.is_hidden = is_start,
            "br" => self.builder.break_line(),
            "table" if is_start => self.builder.start_table(),
            "table" => self.builder.end_table(),
            "tr" => self.builder.end_row(),
            "td" | "th" => self.builder.end_cell(),
            "p" => self.read_paragraph_tag(tag),
            "h1" | "h2" | "h3" | "h4" | "h5" | "h6" | "hr" | "ul" | "ol" | "blockquote" => {
                self.builder.end_paragraph();
            }
            "pre" => {
                self.is_preformatted = is_start;
                self.builder.end_line();
            }
            "div" | "li" | "dt" | "dd" | "caption" | "center" | "section" | "article"
            | "header" | "footer" | "address" => self.builder.end_line(),
            _ => return,
        }
        // An unclosed `<s>` must not hide the rest of the letter.
        self.is_hidden = false;
    }

    /// Outlook writes each line as `<p class="MsoNormal">`, and a blank line as an empty one.
    fn read_paragraph_tag(&mut self, tag: &Tag) {
        if tag.kind == TagKind::StartTag {
            self.is_paragraph_a_line = tag.attrs.iter().any(|attribute| {
                &*attribute.name.local == "class" && attribute.value.contains("MsoNormal")
            });
        }
        match (self.is_paragraph_a_line, tag.kind) {
            (true, TagKind::StartTag) => self.builder.end_line(),
            (true, TagKind::EndTag) => self.builder.break_line(),
            (false, _) => self.builder.end_paragraph(),
        }
    }
}
