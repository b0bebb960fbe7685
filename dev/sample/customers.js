import { sampleId } from './company.js';

const GIVEN_NAMES =
  'Amal Hana Jonas Luca Mei Priya Sara Tomás Elena Yusuf Chloé Mateo Ingrid Kwame Noor Viktor Lucía Samir Agnès'.split(
    ' '
  );
const SURNAMES =
  'Haddad Novak Weber Bianchi Tanaka Nair Okafor Ruiz Petrova Demir Laurent Silva Berg Mensah Rahman Kovács Ortega Khalil Müller Castro Doyle Peña Varga'.split(
    ' '
  );
const SPECIALTIES = [
  'Cardiology',
  'General practice',
  'Endocrinology',
  'Internal medicine',
  'Cardiology',
  'Nephrology',
  'General practice',
];
const AREAS = ['Riverside', 'Old Town', 'Harbour', 'Hill Street', 'St Anne', 'Parkview'];
const CLINIC_KINDS = ['Clinic', 'Hospital', 'Polyclinic', 'Practice'];
const CLASS_PATTERN = 'ABCCB';

const placeNear = (centre, degrees, random) => ({
  lat: Number((centre.lat + (random() - 0.5) * degrees).toFixed(6)),
  lng: Number((centre.lng + (random() - 0.5) * degrees * 2).toFixed(6)),
});

/** A territory's physicians, several to a clinic. `firstNumber` keeps names apart between territories. */
export const inventPhysicians = ({ centre, count, firstNumber, random }) => {
  const clinics = AREAS.flatMap(area => {
    const middle = placeNear(centre, 0.045, random);
    return CLINIC_KINDS.map(kind => ({
      area,
      clinic: `${area} ${kind}`,
      ...placeNear(middle, 0.016, random),
    }));
  });
  return Array.from({ length: count }, (_, index) => {
    const number = firstNumber + index;
    return {
      id: sampleId(`physician ${number}`),
      name: `Dr ${GIVEN_NAMES[number % GIVEN_NAMES.length]} ${SURNAMES[number % SURNAMES.length]}`,
      specialty: SPECIALTIES[number % SPECIALTIES.length],
      class: CLASS_PATTERN[number % CLASS_PATTERN.length],
      phone: `020 7946 0${String(number).padStart(3, '0')}`,
      ...clinics[Math.floor(random() * clinics.length)],
    };
  });
};

export const inventPharmacies = account =>
  AREAS.slice(0, 4).map(area => ({
    id: sampleId(`${account} ${area} pharmacy`),
    name: `${area} Pharmacy`,
    area,
  }));
