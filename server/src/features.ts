import { accounts } from '@/accounts/routes';
import { agenda } from '@/agenda/routes';
import { auth } from '@/auth/routes';
import { clinic } from '@/clinic/routes';
import { live } from '@/live/routes';
import { payments } from '@/payments/routes';
import { type IFeature } from '@/platform/feature';
import { scheduling } from '@/scheduling/routes';
import { system } from '@/system/routes';
import { uploads } from '@/uploads/routes';

export const features: IFeature[] = [system, clinic, auth, accounts, live, uploads, scheduling, agenda, payments];
