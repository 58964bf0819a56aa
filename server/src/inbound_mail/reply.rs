//! SMTP replies. The text of a refusal after DATA reaches the parent in a bounce message.

pub type Reply = &'static str;

pub const OK: Reply = "250 2.0.0 OK";
pub const ACCEPTED: Reply = "250 2.0.0 Message accepted";
pub const READY_FOR_TLS: Reply = "220 2.0.0 Ready to start TLS";
pub const CLOSING: Reply = "221 2.0.0 Bye";
pub const CANNOT_VERIFY: Reply = "252 2.5.2 Cannot verify addresses";
pub const START_DATA: Reply = "354 End data with <CR><LF>.<CR><LF>";

pub const TOO_MANY_CONNECTIONS: Reply = "421 4.7.0 Too many connections, try again later";
pub const TOO_MANY_COMMANDS: Reply = "421 4.7.0 Too many commands without a message";
pub const TIMED_OUT: Reply = "421 4.4.2 Timed out";
pub const SHUTTING_DOWN: Reply = "421 4.3.2 Shutting down, try again later";
pub const DNS_FAILURE: Reply = "451 4.4.3 Cannot check the sender in DNS, try again later";
pub const STORAGE_FAILURE: Reply = "451 4.3.0 Cannot store the message, try again later";
pub const OUT_OF_MEMORY: Reply = "452 4.3.1 Too busy for a large message, try again later";
pub const TOO_MANY_RECIPIENTS: Reply = "452 4.5.3 Too many recipients";

pub const UNKNOWN_COMMAND: Reply = "500 5.5.1 Unknown command";
pub const LINE_TOO_LONG: Reply = "500 5.5.2 Line too long";
pub const SYNTAX_ERROR: Reply = "501 5.5.4 Syntax error in parameters";
pub const NOT_IMPLEMENTED: Reply = "502 5.5.1 Command not implemented";
pub const BAD_SEQUENCE: Reply = "503 5.5.1 Bad sequence of commands";
pub const RELAY_DENIED: Reply = "550 5.7.1 Relaying denied";

/// One reply for an unknown alias, a non-member and a forged sender, so none can be told apart.
pub const SENDER_REFUSED: Reply = "550 5.7.1 Bookbag could not accept this email. Check the \
    forwarding address, and send from the email address that you sign in with, or add this one \
    in Bookbag's Settings.";
pub const MESSAGE_TOO_LARGE: Reply = "552 5.3.4 This email is too large for Bookbag. Attachments \
    can be 10 MB in total, so please forward them one at a time.";
pub const MESSAGE_TOO_COMPLEX: Reply = "554 5.6.0 This email has too many parts for Bookbag to \
    read. Please forward the letter on its own.";
