import {normalizeSearchText, type Sex} from '@chartwren/domain';

/** Returns `text` without case, accents, spaces or punctuation. */
export function toKeyword(text: string): string {
  return normalizeSearchText(text).replaceAll(' ', '');
}

function toKeywords(commaSeparated: string): string[] {
  return commaSeparated.split(',').map(toKeyword);
}

/** Each field's header spellings, most specific first. */
export const HEADER_KEYWORDS = {
  full_name:
    toKeywords(`full name, patient full name, patient name, patient's name,
    name of patient, name, patient, الاسم الكامل, اسم المريض, الاسم`),
  first_name:
    toKeywords(`first name, first names, patient first name, given name,
    given names, forename, forenames, fname, first, الاسم الأول`),
  middle_name: toKeywords(`middle name, middle names, patient middle name,
    middle initial, mname, middle, الاسم الأوسط`),
  last_name: toKeywords(`last name, patient last name, surname, patient surname,
    family name, lname, last, اسم العائلة, الاسم الأخير`),
  birth_date: toKeywords(`birth date, date of birth, patient birth date,
    patient date of birth, patient DOB, DOB, birthday, born, تاريخ الميلاد, تاريخ الولادة`),
  sex: toKeywords(`sex, patient sex, birth sex, sex at birth, gender, patient gender,
    sex/gender, الجنس`),
  phone:
    toKeywords(`mobile, mobile phone, mobile number, mobile no, mobile phone number,
    mobile telephone, cell, cell phone, cell number, cell no, phone cell,
    phone, phone number, phone no, patient phone,
    primary phone, telephone, telephone number, telephone no, tel, tel no,
    contact number, contact no, home phone, home telephone, phone home,
    الجوال, رقم الجوال, الهاتف, رقم الهاتف`),
  record_number:
    toKeywords(`record number, medical record number, MRN, MRN no, record no,
    medical record no, medical record, MR number, MR no, chart number, chart no,
    file number, file no, patient number, patient no, patient ID, record ID, record,
    chart, رقم الملف, رقم السجل, رقم المريض`),
  allergies:
    toKeywords(`allergies, allergy, known allergies, allergy list, allergens,
    drug allergies, medication allergies, الحساسية`),
  // "None" in one of these columns says nothing about drug allergies.
  other_allergies: toKeywords('food allergies, other allergies'),
  conditions:
    toKeywords(`conditions, condition, chronic conditions, medical conditions,
    chronic diseases, problems, problem list, diagnoses, diagnosis, الأمراض المزمنة`),
};

export const SEX_KEYWORDS: Record<Sex, string[]> = {
  f: toKeywords('f, female, woman, girl, أنثى'),
  m: toKeywords('m, male, man, boy, ذكر'),
  other: toKeywords('o, other, x, non-binary, intersex, diverse, آخر'),
  unknown: toKeywords(
    'u, unspecified, not specified, not stated, prefer not to say',
  ),
};

/** What exports write in place of an empty cell. NKFA says nothing about drugs. */
export const MISSING_VALUE_KEYWORDS = toKeywords(
  `N/A, null, NaN, 0, unknown, unk, not known, not recorded, not asked, not assessed,
  not documented, not reviewed, none documented, none recorded, unable to assess,
  NKFA, no known food allergies, غير معروف`,
);

/** What people write for a list that is known to be empty, besides a phrase. */
export const EMPTY_LIST_KEYWORDS =
  toKeywords(`N, false, negative, NKA, NKDA, NKMA, لا, لا يوجد, لا توجد,
  لا توجد حساسية, لا توجد حساسية معروفة`);
