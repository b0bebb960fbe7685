import mapValues from 'lodash/mapValues.js';

import { phrases } from './text.js';

// What lists call their columns in English, Spanish, French, Portuguese and German, folded.

export const REPRESENTATIVE = `representative, rep, sales rep, medical rep, med rep,
  sales representative, medical representative, mr, salesperson, representante, representante medico,
  delegado, delegada, visitador, visitador medico, visitadora, vendedor, apm, delegue, deleguee,
  delegue medical, representant, visiteur medical, propagandista, aussendienst,
  aussendienstmitarbeiter, pharmareferent, pharmareferentin, pharmaberater, vertreter`;

export const MANAGER = `manager, line manager, district manager, area manager, regional manager,
  sales manager, supervisor, team leader, gerente, jefe, jefa, responsable, superviseur,
  directeur regional, gestor, chefe, vorgesetzter, vorgesetzte, regionalleiter, teamleiter`;

export const COMPETITOR = `competitor, competidor, competencia, concurrent, concorrente,
  wettbewerber, konkurrent`;

export const NAME_WORDS = phrases('name, nombre, nom, nome');

export const EMAIL_WORDS = phrases('email, mail, correo, courriel');

/** What a list calls the thing on each row. Alone, it heads the name. */
const SUBJECT_LISTS = {
  physician: `physician, doctor, dr, hcp, prescriber, provider, practitioner, customer, account,
    medico, profesional, prestador, cliente, medecin, praticien, professionnel, profissional, arzt,
    arztin, kunde`,
  pharmacy: `pharmacy, chemist, drugstore, outlet, store, facility, customer, account, farmacia,
    botica, establecimiento, cliente, pharmacie, officine, drogaria, estabelecimento, apotheke, kunde`,
  product: `product, brand, drug, medicine, item, producto, marca, medicamento, produit, marque,
    medicament, produto, produkt, praparat, arzneimittel, artikel`,
  user: `user, employee, staff, person, representative, rep, usuario, empleado, representante,
    delegado, utilisateur, employe, collaborateur, delegue, utilizador, funcionario, colaborador,
    benutzer, mitarbeiter`,
  target: `target, targets, goal, quota, objective, planned, objetivo, meta, cuota, objectif, cible,
    ziel, soll`,
};

export const SUBJECTS = mapValues(SUBJECT_LISTS, phrases);

/** Words that may stand beside a heading without changing what it means. */
export const FILLERS = [
  ...NAME_WORDS,
  ...phrases(`of, the, s, is, de, del, du, d, l, la, do, da, des, der, en, english, no, n, nr, num,
    number, numero, nummer, 1, primary, main, principal, work, office, assigned, asignado, sales,
    medical, optional, required, vod, c`),
];

/** The likeliest first. One that ends in ? counts only where the cells below it fit the field. */
export const HEADINGS = mapValues(
  {
    id: 'dayround id',
    name: `name, full name, nombre completo, nombre y apellidos, nombre y apellido, apellidos y nombre,
      apellido y nombre, apellidos y nombres, nombres y apellidos, nom complet, nom et prenom,
      nom prenom, nome completo, vollstandiger name, nombre, nom, nome, commercial name, trade name,
      nombre comercial, nom commercial, nome comercial, nome fantasia, fantasia, handelsname, produktname,
      arztname, apothekenname, razon social, raison sociale, razao social, denominacion,
      denomination, designation, libelle, bezeichnung`,
    firstName: 'first name, given name, forename, first, nombres, prenom, primeiro nome, vorname',
    lastName: `last name, surname, family name, last, apellidos, apellido, primer apellido,
      apellido paterno, nom de famille, sobrenome, apelido, nachname, familienname`,
    email: `email, e mail, email address, e mail address, mail, correo, correo electronico, courriel,
      adresse e mail, adresse mail, correio eletronico, e mail adresse`,
    role: `role, rol, papel, rolle, perfil, profile, profil, position, job title, cargo, puesto,
      fonction, poste, funcao, funktion, title?, type?, tipo?`,
    active: `active, activo, actif, ativo, aktiv, enabled, status?, estado?, statut?, situacao?`,
    managerId: `${MANAGER}, reports to, reporta a, superior, superieur`,
    territoryId: 'territory, territorio, territoire, gebiet, vertriebsgebiet, verkaufsgebiet',
    ownerRepId: `${REPRESENTATIVE}, owner rep, account owner, assigned to, owner?, responsable?,
      responsavel?, betreuer?, comercial?`,
    specialty: `specialty, speciality, specialties, specialization, specialisation, especialidad,
      specialite, especialidade, fachrichtung, fachgebiet, fach, spec, espec, discipline, profession`,
    class: `class, clase, classe, klasse, abc, classification?, clasificacion?, classificacao?,
      klassifizierung?, segment?, segmento?, category?, categoria?, categorie?, kategorie?, tier?,
      grade?, rating?, priority?, potential?, potencial?, potentiel?`,
    clinic: `clinic, hospital, practice, workplace, institution, facility, health facility,
      organization, organisation, hco, clinica, centro, centro de salud, centro medico,
      centro de trabajo, consultorio, establecimiento, institucion, clinique, hopital, cabinet,
      etablissement, structure, estabelecimento, instituicao, unidade, local de trabalho, klinik,
      praxis, praxisname, krankenhaus, einrichtung`,
    area: `area, brick, neighbourhood, neighborhood, suburb, barrio, colonia, quartier, bairro,
      stadtteil, district, distrito, bezirk, town, city, locality, ciudad, localidad, poblacion,
      municipio, comuna, ville, commune, cidade, localidade, concelho, ort, stadt, zone, zona,
      county, lga, governorate, province, provincia, region, regiao`,
    phone: `phone, telephone, tel, phone number, telefono, telefonos, tlf, tfno, telefone, fone,
      telefon, telefonnummer, rufnummer, mobile, cell, cellphone, contact number, contact no, movil,
      celular, portable, telemovel, handy, mobil, whatsapp`,
    lat: 'latitude, lat, latitud, breitengrad, breite, y?, coord y?, coordenada y?, point y?',
    lng: `longitude, lng, lon, long, longitud, langengrad, laengengrad, lange, x?, coord x?,
      coordenada x?, point x?`,
    location: `coordinates, coords, gps, gps coordinates, latlng, latlon, latlong, lnglat, lonlat,
      coordenadas, coordonnees gps, koordinaten, location?, geolocation?, position?, pin?, map?,
      geo point?, geometry?, geom?, wkt?, ubicacion?, coordonnees?, localisation?, localizacao?,
      standort?`,
    externalId: `external id, ext id, id externo, identifiant externe, externe id, onekey, onekey id,
      veeva id, crm id, npi, rpps, lanr, id, code, identifier, ref, codigo, cod, identificador,
      identifiant, finess, cnes, co cnes, clues, colegiado, kundennummer, arztnummer, customer number,
      customer no, account number`,
    archived: 'archived, archivado, archive, arquivado, archiviert',
    line: `line, product line, linea, ligne, gamme, linha, linie, produktlinie, franchise,
      business unit, therapeutic area, therapy area, area terapeutica, aire therapeutique,
      therapiegebiet, therapeutic class, classe terapeutica, classe therapeutique, class, category,
      categoria, categorie, kategorie, family, familia, famille, group, grupo, produktgruppe, sparte`,
    isCompetitor: `is competitor, ${phrases(COMPETITOR).map(word => `${word}?`)}`,
    competitorName: `${COMPETITOR}, manufacturer, maker, company, laboratory, laboratorio, fabricante,
      empresa, laboratoire, fabricant, hersteller, firma`,
    retired: 'retired, discontinued, retirado, descontinuado, retire, eingestellt',
    repId: `${REPRESENTATIVE}, ${SUBJECT_LISTS.user}, e mail, ${EMAIL_WORDS}, ${NAME_WORDS}`,
    productId: SUBJECT_LISTS.product,
    cycleId:
      'cycle, ciclo, zyklus, period, periodo, periode, zeitraum, month?, mes?, mois?, monat?',
    visitTarget: `visit target, visits, visit, calls, call, visitas, visites, besuche, besuchsziel`,
    unitTarget: `unit target, units, unit, quantity, qty, volume, packs, unidades, cantidad, unites,
      quantite, boites, quantidade, einheiten, menge, packungen, absatzziel, mengenziel`,
  },
  phrases
);

/** On a list of staff, these name the territory. On a list of customers they name the area. */
export const STAFF_AREAS = phrases(
  'area, zone, zona, secteur, sector, setor, district, distrito, bezirk, region, regiao'
);

/** Fields whose words mean the same in any longer heading, as in "Practice phone (daytime)". */
export const UNMISTAKABLE = phrases(
  'phone, specialty, lat, lng, location, class, firstName, lastName, visitTarget, unitTarget'
);
