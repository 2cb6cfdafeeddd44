import { any } from '../reading/patterns';

export const VISIT = any`
    appointment, session, visit, booking, meeting, therapy, follow up, cita, sesion(es)?, consulta, turno, terapia
`;

export const CLINICIAN = any`
    therapist, provider, counsell?or, doctora?, doc, dra?, psychiatrist, psychologist, clinician, nurse
    terapeuta, psicolog[oa], p?siquiatra, consejer[oa], medic[oa], proveedora?
`;

export const DAY = any`
    (mon|tues|wednes|thurs|fri|satur|sun|to)days?, tomorrows?, tonight, week
    lunes, martes, miercoles, jueves, viernes, sabado, domingo, hoy, manana, semana
`;

export const MY_DATA = any`
    data, info, information, records?, history, details, datos, informacion, historial, expediente, registros
`;
