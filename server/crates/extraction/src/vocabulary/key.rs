//! The key by which the vocabulary finds a word.

/// The lower-case bytes of a word, packed so that hashing and comparing it take a few instructions.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub struct WordKey(u128);

impl WordKey {
    /// No vocabulary word is this long, so a longer text may lose its first bytes.
    pub const CAPACITY: usize = size_of::<u128>();
    /// How many bytes `get_ending` returns.
    pub(super) const ENDING_LENGTH: usize = size_of::<u64>();

    pub fn from_bytes(bytes: impl IntoIterator<Item = u8>) -> Self {
        bytes.into_iter().fold(Self(0), Self::append)
    }

    /// The key of `text`, which is in lower case. Once inlined, a constant `text` gives a constant.
    #[inline(always)]
    pub const fn from_text(text: &str) -> Self {
        let lost_count = text.len().saturating_sub(Self::CAPACITY);
        let (_, bytes) = text.as_bytes().split_at(lost_count);
        let mut packed = [0; Self::CAPACITY];
        let (_, tail) = packed.split_at_mut(Self::CAPACITY - bytes.len());
        tail.copy_from_slice(bytes);
        Self(u128::from_be_bytes(packed))
    }

    /// The key of the first `length` bytes of `window`, which are one or more ASCII letters.
    pub fn from_letters(window: &[u8; Self::CAPACITY], length: usize) -> Self {
        const LOWER_CASE_BITS: u128 = u128::from_be_bytes([0x20; WordKey::CAPACITY]);
        Self((u128::from_be_bytes(*window) | LOWER_CASE_BITS) >> (8 * (Self::CAPACITY - length)))
    }

    pub(super) fn append(self, byte: u8) -> Self {
        Self(self.0 << 8 | u128::from(byte.to_ascii_lowercase()))
    }

    pub(super) fn get_ending(self) -> u64 {
        self.0 as u64
    }

    #[inline(always)]
    pub fn ends_with(self, suffix: &str) -> bool {
        self.0 & ((1 << (8 * suffix.len())) - 1) == Self::from_text(suffix).0
    }

    #[inline(always)]
    pub fn strip_suffix(self, suffix: &str) -> Option<Self> {
        self.ends_with(suffix)
            .then_some(Self(self.0 >> (8 * suffix.len())))
    }
}
