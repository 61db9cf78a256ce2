import {areNamesSimilar} from './similarNames';

describe('areNamesSimilar', () => {
  it.each([
    ['Inés Ibáñez', 'ibanez, ines'],
    ['Maryam Okafor', 'Maryam Bello'],
    ['Maryam Okafor', 'Mariam Okafro'],
    ['Jon Smyth', 'John Smith'],
    ['عبد الله', 'عبدالله'],
  ])('matches %s with %s', (first, second) => {
    expect(areNamesSimilar(first, second)).toBe(true);
  });

  it.each([
    ['Maryam Okafor', 'Jonas Weber'],
    ['Li Na', 'Lu Bo'],
    ['Ann B. Cole', 'Omar B. Haddad'],
  ])('does not match %s with %s', (first, second) => {
    expect(areNamesSimilar(first, second)).toBe(false);
  });
});
