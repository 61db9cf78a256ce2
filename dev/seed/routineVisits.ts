import type {VisitContent} from './types';

export const ROUTINE_VISITS = {
  cough: {
    complaint: 'Cough',
    notes: 'Five days, no fever. Chest clear. Fluids and rest.',
    diagnosis: 'Viral upper respiratory infection',
  },
  bloodPressure: {
    complaint: 'BP review',
    notes: 'Home readings near 140/85. No ankle swelling.',
    diagnosis: 'Hypertension',
    bloodPressure: [146, 88, 72],
  },
  rash: {
    complaint: 'Rash',
    notes: 'Dry, itchy patches on both forearms after a new soap.',
    diagnosis: 'Contact dermatitis',
    prescriptions: [
      {
        drug: 'Hydrocortisone 1% cream',
        dose: 'Thin layer',
        frequency: 'Twice daily',
        duration_days: 7,
      },
    ],
  },
  diabetes: {
    complaint: 'Diabetes check',
    notes: 'No low readings. Foot examination normal.',
    diagnosis: 'Type 2 diabetes, stable',
    glucoseMmol: 6.7,
  },
  backPain: {
    complaint: 'Back pain',
    notes: 'After lifting boxes. No leg symptoms. Advised to stay active.',
    diagnosis: 'Lumbar strain',
  },
  testResults: {
    complaint: 'Test results',
    notes: 'Blood count and liver tests are normal.',
    diagnosis: 'No abnormality found',
  },
  vaccination: {
    complaint: 'Flu vaccination',
    notes: 'Given in the left arm. No reaction after 15 minutes.',
    diagnosis: 'Influenza vaccination',
  },
} satisfies Record<string, VisitContent>;
