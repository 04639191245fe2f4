import { mapleSchool } from '../../support/school';

const NAMES = {
  'Asha Rao': 'Anastasia-Wilhelmina Ramachandran Fitzgerald',
  'Ben Rao': 'Bartholomew Ramachandran Fitzgerald',
  'The parent': 'Dr Konstantina Ramachandran Fitzgerald',
  'Maple School': 'Maple Valley International Secondary School',
  'Mx Abel': 'Mx Abernathy-Featherstone de la Fuente',
  'Mx Cruz': 'Mx Christodoulou Vanderbilt',
};
const SUBJECTS = {
  Mathematics: 'Mathematics and Further Statistics',
  Science: 'Environmental Systems and Societies',
  Numbers: 'Design and Communication Technology',
};

/** The test school, with names as long as real ones get. */
export function schoolOfLongNames() {
  const lengthen = (key, value) => {
    if (key === 'section') return `${value} Bilingual`;
    return (key === 'subject' ? SUBJECTS : NAMES)[value] ?? value;
  };
  return JSON.parse(JSON.stringify(mapleSchool()), lengthen);
}
