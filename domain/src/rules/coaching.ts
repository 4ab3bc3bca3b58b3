import type { Tier } from './prices.ts';
import { wordsOf } from './search.ts';

export const COACH_QUOTA: Record<Tier, number> = { free: 10, pro: 50, elite: 200 };

export const MEDICAL_REPLY =
  "That is a medical question, and I can't answer it safely. Please consult a doctor or another health professional. If it is urgent, call your local emergency number.";

const MEDICAL = new RegExp(
  `\\b(${[
    '(?<!(?<!there )\\b(is|s|such|what) a )pain(s|ful|killers?)?',
    'hurt(s|ing)?',
    '\\w*aches?',
    'injur\\w+',
    'sprain\\w*',
    'fractur\\w+',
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
    'advil|tylenol|ozempic|steroids?|tablets',
    'fever',
    'rash',
    'infect\\w+',
    'palpitations?',
    'short(ness)? of breath',
    'can t breathe',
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
    'dos(e|es|age)',
    'ibuprofen',
    'aspirin',
    'paracetamol',
    'insulin',
    'antibiotics?',
    'antidepressants?',
    'diabet\\w+',
    'asthma',
    'cancer',
    'arthritis',
    'cholesterol',
    'blood (pressure|sugar)',
    'heart (attack|condition|problems?)',
    'depress\\w+',
    'suicid\\w+',
    'self harm',
    'kill myself',
    'anorexi\\w+',
    'bulimi\\w+',
  ].join('|')})\\b`,
);

/** Catches the plain cases before any model sees them. The model is told to do the same with the rest. */
export function isMedical(message: string): boolean {
  return MEDICAL.test(wordsOf(message).join(' '));
}
