import type { Tier } from './prices.ts';
import { wordsOf } from './search.ts';

export const COACH_QUOTA: Record<Tier, number> = { free: 10, pro: 50, elite: 200 };

export const MEDICAL_REPLY =
  "That is a medical question, and I can't answer it safely. Please consult a doctor or another health professional. If it is urgent, call your local emergency number.";

const anyOf = (patterns: string[], flags?: string): RegExp =>
  new RegExp(`\\b(${patterns.join('|')})\\b`, flags);

/** Medical words in their everyday sense. */
const FIGURES_OF_SPEECH = anyOf(
  [
    '(?<!there )(is|s|such|what) a pain(?! in my)',
    'no pain no gain',
    'hurt(s|ing)? (my|the) (streak|progress|rank(ing)?|xp|score|level|goals?|chances|results|diet)',
    'dose of (motivation|inspiration|encouragement|reading|exercise)',
    '\\d*(mg|milligrams?) (of )?(sodium|salt)',
  ],
  'g',
);

const BODY_PART =
  '(ankle|arm|back|bone|calf|elbow|finger|foot|groin|hamstring|hand|hip|knee|leg|ligament|muscle|neck|rib|shoulder|tendon|toe|wrist)s?';

const MEDICAL = anyOf([
  'pain(s|ful|killers?)?',
  'hurt(s|ing)?',
  '(head|back|tooth|ear|stomach|belly|tummy)?ach(es?|ed|ing|y)',
  'injur\\w+',
  'sprain\\w*',
  'fractur\\w+',
  `(broken?|twisted|pulled|strained|tor[en]) ((my|an?|the) )?((left|right|lower) )?${BODY_PART}`,
  'dislocat\\w+',
  'concuss\\w+',
  'hernia',
  'sciatica',
  'shin splints',
  'lumps?',
  'swollen',
  'swelling',
  'bleed\\w*',
  'numb(ness)?',
  'dizz\\w+',
  'faint(ed|ing)?',
  'nause\\w+',
  'vomit\\w*',
  'thr[oe]w(s|n|ing)? up',
  'diarrh\\w+',
  'pass(ed|ing) out',
  '\\d* ?(mg|mcg|milligrams?)',
  'advil|tylenol|ozempic|wegovy|metformin|warfarin|statins?|beta blockers?|steroids?',
  'tablets|meds|drugs?|inhalers?',
  'fever',
  'flu|covid',
  'cough\\w*',
  'rash',
  'infect\\w+',
  'palpitations?',
  'short(ness)? of breath',
  '(can ?t|cannot|hard to|trouble|difficulty) breath(e|ing)',
  'chest (\\w+ ){0,2}tight\\w*|tight(ness)? (in my )?chest',
  'symptoms?',
  'diagnos\\w+',
  'diseases?',
  'illness',
  'disorders?',
  'surgery',
  'pregnan\\w+',
  'allerg\\w+',
  'migraines?',
  'medic(al|ine|ines|ation|ations)',
  'prescri\\w+',
  'pills?',
  '(over)?dos(e|ed|es|age)',
  'ibuprofen',
  'aspirin',
  'paracetamol',
  'insulin',
  'antibiotics?',
  'antidepressants?',
  'diabet\\w+',
  'asthma',
  'cancer',
  '\\w+itis',
  'seizures?',
  'epilep\\w+',
  '\\w*thyroid\\w*',
  'ana?emi[ac]',
  'hypertension',
  'cholesterol',
  'blood (pressure|sugar|in)',
  'heart (attack|condition|problems?)',
  'depress\\w+',
  'suicid\\w+',
  'self harm',
  'panic attacks?',
  'kill myself|end my life|want to die',
  'anorexi\\w+',
  'bulimi\\w+',
]);

/** Catches the plain cases before any model sees them. The model is told to do the same with the rest. */
export function isMedical(message: string): boolean {
  return MEDICAL.test(wordsOf(message).join(' ').replace(FIGURES_OF_SPEECH, ''));
}
