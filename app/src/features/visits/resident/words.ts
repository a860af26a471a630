import { defineWords } from '../../../ui/language';

export const residentWords = defineWords({
  hi: {
    today: 'आज',
    nobodyToday: 'आज अभी तक कोई नहीं आया। गेट पर कोई आएगा तो यहाँ दिखेगा।',
    nobodyYet: 'आपके फ़्लैट में अभी तक कोई नहीं आया।',
    told: 'आपका जवाब गार्ड को पहुँच गया।',
    gotParcel: 'पार्सल मिल गया',
  },
  en: {
    today: 'Today',
    nobodyToday: 'Nobody has come today. Anyone at the gate will show here.',
    nobodyYet: 'Nobody has come to your flat yet.',
    told: 'The guard has your answer.',
    gotParcel: 'I have the parcel',
  },
});
