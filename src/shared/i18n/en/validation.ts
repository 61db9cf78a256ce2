/** Keyed by the issue codes of the domain schemas. */
export const validation = {
  required: 'Fill in this field.',
  too_long: 'This text is too long.',
  too_many_items: 'This list has too many entries.',
  invalid_character: 'This text has a character that cannot be saved.',
  invalid_date: 'Enter a real date.',
  not_a_number: 'Enter one number, such as 72 or 6.5.',
  not_an_integer: 'Enter a whole number.',
};
