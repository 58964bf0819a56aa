//! Reading MIME messages: bodies, encodings, attachments and limits.

use bookbag_mail_reader::{FileKind, MAX_ATTACHMENT_BYTES, Mail, MailError, read_mail};

const HEADERS: &str = "From: Sam <sam@example.com>\r\nSubject: Fwd: Trip\r\n";

fn read_body(part: impl AsRef<[u8]>) -> Mail {
    read_mail(&[HEADERS.as_bytes(), part.as_ref()].concat()).unwrap()
}

fn read_html(html: &str) -> String {
    read_body(format!("Content-Type: text/html\r\n\r\n{html}"))
        .letter
        .text
}

fn build_multipart(subtype: &str, parts: &[&[u8]]) -> Vec<u8> {
    let mut body =
        format!("Content-Type: multipart/{subtype}; boundary={subtype}\r\n\r\n").into_bytes();
    for part in parts {
        body.extend([format!("--{subtype}\r\n").as_bytes(), part, b"\r\n"].concat());
    }
    body.extend(format!("--{subtype}--\r\n").bytes());
    body
}

fn build_png_part(disposition: &str, width: u32, height: u32) -> Vec<u8> {
    let headers = format!("Content-Type: image/png\r\nContent-Disposition: {disposition}\r\n\r\n");
    let signature = b"\x89PNG\r\n\x1a\n\0\0\0\x0dIHDR";
    [
        headers.as_bytes(),
        signature,
        &width.to_be_bytes(),
        &height.to_be_bytes(),
        b"\x08\0\0\0\0",
    ]
    .concat()
}

#[test]
fn decodes_the_declared_charset() {
    let mail = read_body(b"Content-Type: text/plain; charset=windows-1252\r\n\r\nAmy\x92s \xa35");

    assert_eq!(mail.letter.text, "Amy’s £5");
}

#[test]
fn decodes_utf_16_in_base64() {
    let mail = read_body(
        "Content-Type: text/plain; charset=utf-16\r\nContent-Transfer-Encoding: base64\r\n\r\n//6jADUA\r\n",
    );

    assert_eq!(mail.letter.text, "£5");
}

#[test]
fn decodes_quoted_printable_with_a_stray_equals_sign() {
    let mail = read_body(
        "Content-Type: text/plain; charset=utf-8\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\nTotal = =C2=A35 by Fri=\r\nday\r\n",
    );

    assert_eq!(mail.letter.text, "Total = £5 by Friday");
}

#[test]
fn drops_nul_bytes() {
    assert_eq!(read_body("\r\nPay\0 £5").letter.text, "Pay £5");
}

#[test]
fn joins_flowed_lines_of_the_same_quote_depth() {
    let mail = read_body(
        "Content-Type: text/plain; format=Flowed\r\n\r\n> Pay by 7 \r\n> November \r\nThanks",
    );

    assert_eq!(mail.letter.text, "Pay by 7 November\nThanks");
}

#[test]
fn keeps_each_table_row_on_one_line() {
    let text = read_html(
        "<table><tr><td>Mon<br>2&nbsp;Nov<td><td><p>INSET day</p><tr><td>5 Dec<td>Fair</table>",
    );

    assert_eq!(text, "Mon 2 Nov | INSET day\n5 Dec | Fair");
}

#[test]
fn reads_the_columns_of_a_layout_table_in_turn() {
    let dates =
        "<table><tr><td>2 Nov</td><td>INSET</td></tr><tr><td>5 Dec</td><td>Fair</td></tr></table>";

    let text = read_html(&format!(
        "<table><tr><td>News</td><td>{dates}</td></tr></table>"
    ));

    assert_eq!(text, "News\n\n2 Nov | INSET\n5 Dec | Fair");
}

#[test]
fn omits_styles_scripts_and_struck_text() {
    let text = read_html(
        "<style>p{}</style><script>a<b</script><p>Trip on <s>3 May</s> 4<sup>th</sup> May</p>",
    );

    assert_eq!(text, "Trip on 4th May");
}

#[test]
fn reads_deeply_nested_html() {
    assert_eq!(
        read_html(&format!("{}Trip", "<table><tr><td><div>".repeat(20_000))),
        "Trip"
    );
}

#[test]
fn strips_thunderbirds_header_table() {
    let text = read_html(
        "-------- Forwarded Message --------<table><tr><th>Subject: </th><td>Trip</td></tr><tr><th>From: </th><td>a@oakfield.example</td></tr></table><br>Pay £5",
    );

    assert_eq!(text, "Pay £5");
}

#[test]
fn uses_the_text_alternative_when_the_html_has_no_text() {
    let body = build_multipart(
        "alternative",
        &[
            b"\r\nPay today",
            b"Content-Type: text/html\r\n\r\n<img src=x>",
        ],
    );

    assert_eq!(read_body(body).letter.text, "Pay today");
}

#[test]
fn splits_run_together_headers_from_the_letter_by_the_outer_subject() {
    let mail = read_body(
        "\r\n-------- Original message --------From: a@oakfield.example Date: 16/10/2026 15:42 To: sam@example.com Subject: Trip Pay £9.",
    );

    assert_eq!(mail.letter.text, "Pay £9.");
}

#[test]
fn reads_a_message_attached_as_a_binary_file() {
    let enclosed = b"Content-Type: application/octet-stream; name=Trip.eml\r\n\r\nFrom: Oakfield <a@oakfield.example>\r\nSubject: Trip\r\n\r\nPay today";

    let letter = read_body(build_multipart("mixed", &[b"\r\nSee below", enclosed])).letter;

    assert_eq!(letter.text, "See below\n\nPay today");
    assert_eq!(
        letter.original_sender.unwrap(),
        "Oakfield <a@oakfield.example>"
    );
}

#[test]
fn reads_a_multipart_with_no_closing_delimiter() {
    let mail =
        read_body("Content-Type: multipart/mixed; boundary=b\r\n\r\n--b\r\n\r\nPay today\r\n");

    assert_eq!(mail.letter.text, "Pay today");
}

#[test]
fn ignores_an_inline_logo_but_keeps_an_inline_photo() {
    let (logo, photo) = (
        build_png_part("inline", 300, 120),
        build_png_part("inline; filename=page.png", 1200, 1600),
    );

    let attachments = read_body(build_multipart("related", &[&logo, &photo])).attachments;

    assert_eq!(attachments.len(), 1);
    assert_eq!(attachments[0].name.as_deref(), Some("page.png"));
}

#[test]
fn lists_winmail_dat_as_unsupported() {
    let tnef = b"Content-Type: application/ms-tnef; name=winmail.dat\r\n\r\n\x78\x9f\x3e\x22";

    let attachments = read_body(build_multipart("mixed", &[b"\r\nHello", tnef])).attachments;

    assert_eq!(attachments[0].name.as_deref(), Some("winmail.dat"));
    assert_eq!(attachments[0].kind, FileKind::Unsupported);
}

#[test]
fn refuses_attachments_above_the_total_size() {
    let build_part = |byte| {
        [
            b"Content-Type: application/pdf\r\n\r\n".as_slice(),
            &vec![byte; MAX_ATTACHMENT_BYTES / 2 + 1],
        ]
        .concat()
    };

    let result = read_mail(&build_multipart(
        "mixed",
        &[&build_part(b'a'), &build_part(b'b')],
    ));

    assert_eq!(result, Err(MailError::AttachmentsTooLarge));
}

#[test]
fn refuses_messages_nested_too_deeply() {
    let message = "Content-Type: message/rfc822\r\n\r\n".repeat(100_000);

    assert_eq!(read_mail(message.as_bytes()), Err(MailError::TooComplex));
}

#[test]
fn refuses_too_many_parts() {
    let message = build_multipart("mixed", &[b"\r\ntext".as_slice(); 500]);

    assert_eq!(read_mail(&message), Err(MailError::TooComplex));
}

#[test]
fn strips_headers_in_an_unlisted_language() {
    for headers in [
        "---------- Persiųstas laiškas ---------\nNuo: a@oakfield.example\nData: 2026-10-16, pn 15:42\nTema: Trip\nKam: <sam@example.com>",
        "发件人：a@oakfield.example\n发送时间：2026年10月16日 15:42\n收件人：Sam\n主题：Trip",
    ] {
        assert_eq!(
            read_body(format!("\r\n{headers}\n\nPay £9.")).letter.text,
            "Pay £9."
        );
    }
}

#[test]
fn strips_a_wrapped_subject_by_the_outer_subject() {
    let message = "Subject: FW: Visit to the Science Museum\n\nFrom: a@oakfield.example\nSubject: Visit to the\nScience Museum\nPay £9.";

    assert_eq!(
        read_mail(message.as_bytes()).unwrap().letter.text,
        "Pay £9."
    );
}

#[test]
fn composes_accents() {
    assert_eq!(read_body("\r\nZoe\u{308}").letter.text, "Zoë");
}
