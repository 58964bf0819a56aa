//! Sets of school years and of the household's children, as bits.

use std::ops::{BitAnd, BitOr, BitOrAssign, Sub};

macro_rules! define_bit_set {
    ($(#[$attribute:meta])* $name:ident) => {
        $(#[$attribute])*
        #[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
        pub struct $name(u32);

        impl $name {
            pub fn is_empty(self) -> bool {
                self.0 == 0
            }

            pub fn intersects(self, other: Self) -> bool {
                self.0 & other.0 != 0
            }
        }

        impl BitOr for $name {
            type Output = Self;
            fn bitor(self, other: Self) -> Self {
                Self(self.0 | other.0)
            }
        }

        impl BitOrAssign for $name {
            fn bitor_assign(&mut self, other: Self) {
                self.0 |= other.0;
            }
        }

        impl BitAnd for $name {
            type Output = Self;
            fn bitand(self, other: Self) -> Self {
                Self(self.0 & other.0)
            }
        }

        impl Sub for $name {
            type Output = Self;
            fn sub(self, other: Self) -> Self {
                Self(self.0 & !other.0)
            }
        }
    };
}

define_bit_set! {
    /// Indexes into `Household::children`. Children past the 32nd are in no set.
    ChildSet
}

define_bit_set! {
    /// Nursery, Reception, Years 1 to 14, P1 to P7 and S1 to S6, in that order.
    YearSet
}

impl ChildSet {
    pub fn count(self) -> u32 {
        self.0.count_ones()
    }

    pub fn from_index(index: usize) -> Self {
        Self(if index < 32 { 1 << index } else { 0 })
    }
}

impl FromIterator<usize> for ChildSet {
    fn from_iter<I: IntoIterator<Item = usize>>(indexes: I) -> Self {
        indexes
            .into_iter()
            .fold(Self::default(), |set, index| set | Self::from_index(index))
    }
}

const RECEPTION_BIT: u32 = 1;
const BEFORE_P1_BIT: u32 = 15;
const BEFORE_S1_BIT: u32 = 22;

impl YearSet {
    /// Parses a label of the vocabulary, such as "R Y1 Y2" or "P1/P2".
    pub fn parse(codes: impl AsRef<[u8]>) -> Self {
        let to_bit = |code: &[u8]| {
            let (system, digits) = code.split_first()?;
            let append = |number: u32, digit: &u8| 10 * number + u32::from(digit - b'0');
            let number = digits
                .iter()
                .take_while(|byte| byte.is_ascii_digit())
                .fold(0, append);
            Some(match system {
                b'N' => 0,
                b'P' => BEFORE_P1_BIT + number,
                b'S' => BEFORE_S1_BIT + number,
                _ => RECEPTION_BIT + number,
            })
        };
        let codes = codes.as_ref().split(|byte| matches!(byte, b' ' | b'/'));
        Self(
            codes
                .filter_map(to_bit)
                .fold(0, |bits, bit| bits | 1 << bit),
        )
    }

    /// The years that a bare `number` from 1 to 14 can mean: "3" is Year 3, P3 or S3.
    pub fn from_number(number: u32) -> Self {
        let systems = [(RECEPTION_BIT, 14), (BEFORE_P1_BIT, 7), (BEFORE_S1_BIT, 6)];
        Self(
            systems
                .iter()
                .filter(|(_, last)| (1..=*last).contains(&number))
                .fold(0, |bits, (base, _)| bits | 1 << (base + number)),
        )
    }

    /// The years from which children move up into these.
    pub fn to_previous_years(self) -> Self {
        let p1_bit = 1 << (BEFORE_P1_BIT + 1);
        Self((self.0 & !p1_bit) >> 1 | u32::from(self.0 & p1_bit != 0))
    }

    /// These years and the later ones of the same system.
    pub fn extend_upwards(self) -> Self {
        let is_scottish = self.0.trailing_zeros() > BEFORE_P1_BIT;
        self.extend_to(Self::parse(if is_scottish { "S6" } else { "Y14" }))
    }

    /// These years and the earlier ones of the same system.
    pub fn extend_downwards(self) -> Self {
        Self::parse("N").extend_to(self)
    }

    /// Both sets and every year between their first years.
    pub fn extend_to(self, last: Self) -> Self {
        let (low, high) = (self.0.trailing_zeros(), last.0.trailing_zeros());
        // "Nursery to P3" passes over the English years.
        let low = if low <= RECEPTION_BIT && high > BEFORE_P1_BIT {
            BEFORE_P1_BIT + 1
        } else {
            low
        };
        Self((low..high).fold(self.0 | last.0, |bits, bit| bits | 1 << bit))
    }
}
