import type { auth as english } from '@/i18n/en/auth';
import type { TTranslation } from '@/i18n/types';

export const auth: TTranslation<typeof english> = {
    welcome: 'Bienvenida',
    headline: 'Un lugar sereno\npara cuidarse',
    promise: 'Hable con su terapeuta por video, lleve un diario privado y vea cuánto ha avanzado.',
    email: 'Correo electrónico',
    emailOrPhone: 'Correo electrónico o celular',
    example: { email: 'nombre@example.com', phone: '(212) 555-0142' },
    sendCode: 'Enviarme un código',
    noPassword: 'Sea o no su primera vez, no necesita contraseña.',
    inCrisis: '¿Está en crisis? Llame o escriba al <strong>988</strong> a cualquier hora.',
    signIn: 'Iniciar sesión',
    enterCode: 'Escriba su código',
    sentTo: 'Enviamos un código de 6 dígitos a',
    code: 'Código de 6 dígitos',
    resendIn: 'Reenviar en {{time}}',
    resend: 'Reenviar código',
    resent: 'Le enviamos un código nuevo.',
    changeEmail: 'Cambiar correo',
    changeNumber: 'Cambiar número',
    ended: {
        idle: 'Leeward no estaba en uso, así que cerramos su sesión por privacidad.',
        expired: 'Se cerró su sesión en Leeward. Vuelva a entrar para continuar.',
        deleted: 'Su cuenta se eliminó y sus datos se borraron de este dispositivo.',
    },
};
