/** The demo household's letters, dated from today. Every name is fictional. */
import { addBusinessDays, addDays, format } from "date-fns";

export interface DemoLetter {
  sender: string;
  subject: string;
  body: string;
}

const OAKFIELD = "Oakfield Primary School <office@oakfield.example>";
const RIVERSIDE = "Riverside Academy <news@riverside.example>";

export function buildDemoLetters(today: Date): DemoLetter[] {
  const formatSchoolDay = (offset: number, pattern = "EEEE do MMMM") => format(addBusinessDays(today, offset), pattern);
  const formatDiaryDay = (offset: number) => formatSchoolDay(offset, "EEE d MMM");
  const fieldTripDate = addBusinessDays(today, 12);
  const wrongWeekday = format(addDays(fieldTripDate, 1), "EEEE");
  return [
    {
      sender: OAKFIELD,
      subject: "Year 3 museum trip",
      body: `Dear Year 3 families,

As part of our topic on Ancient Egypt, Year 3 will visit the City Museum on ${formatSchoolDay(9)}. Children need a packed lunch (no nuts) and a waterproof coat.

We are asking for a contribution of £12.50 on ParentPay by ${formatSchoolDay(4)} to cover the coach and entry.

Kind regards,
Mrs Okafor`,
    },
    {
      sender: OAKFIELD,
      subject: "Oakfield news",
      body: `Dear parents and carers,

Thank you for a busy week. Well done to Year 2, who had the best attendance.

Dates for your diary
${formatDiaryDay(1)} - Non-uniform day, please bring £1
${formatDiaryDay(7)} - School photographs
${formatDiaryDay(14)} - Year 3 class assembly, 9.15am
${formatDiaryDay(16)} - Year 6 residential meeting, 5pm
${formatDiaryDay(24)} - INSET day (school closed)

Please return the flu consent form by ${formatSchoolDay(2)}.

Mr Pryce, Headteacher`,
    },
    {
      sender: RIVERSIDE,
      subject: "Year 8 parents' evening",
      body: `Dear parents and carers,

Year 8 parents' evening is on ${formatSchoolDay(6)} from 4.30pm to 7pm in the sports hall. Please book your appointments by ${formatSchoolDay(4)}.

Ms Lindqvist
Head of Year 8`,
    },
    {
      sender: RIVERSIDE,
      subject: "Geography field trip",
      body: `Dear parents and carers,

Year 8 will visit the coast on ${wrongWeekday} ${format(fieldTripDate, "do MMMM")}. Students should wear sturdy shoes.

The cost is £11, to be paid by ${formatSchoolDay(8)}.

Mr Adeyemi`,
    },
    {
      sender: OAKFIELD,
      subject: "Change of date: Year 3 class assembly",
      body: `Dear Year 3 families,

Our class assembly has been moved from ${formatSchoolDay(14)} to ${formatSchoolDay(19)} at 9.15am. We are sorry for the change.

Mrs Okafor`,
    },
  ];
}

/** The letter as Gmail forwards it. */
export function formatForwardedBody(letter: DemoLetter, sentAt: Date): string {
  return [
    "---------- Forwarded message ---------",
    `From: ${letter.sender}`,
    `Date: ${format(sentAt, "EEE, d MMM yyyy 'at' HH:mm")}`,
    `Subject: ${letter.subject}`,
    "To: <parents@example.com>",
    "",
    letter.body,
  ].join("\n");
}
