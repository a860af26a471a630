import {
  attachPhoto,
  changeVisit,
  confirmAlert,
  createVisit,
  listCurrentVisits,
  listVisits,
  readVisit,
  readVisitPhoto,
} from '@society-gate/core/visits/contract';
import { type Feature, handle } from '../../kit/feature';
import { loadPhoto, savePhoto } from '../../kit/photos';
import { change, meetDeadlines } from './changing';
import { logVisitor } from './logging';
import { currentVisits, findVisit, lockVisit, pageOfVisits } from './reading';
import { groupOf, saveVisit } from './store';

export const visits: Feature = {
  handlers: [
    handle(createVisit, logVisitor),

    handle(changeVisit, (work, { id, ...wanted }, caller) => change(work, id, wanted, caller)),

    handle(listVisits, (work, filter, caller) => pageOfVisits(work, caller, filter)),

    handle(listCurrentVisits, async (work, _, caller) => ({ items: await currentVisits(work, caller) })),

    handle(readVisit, (work, { id }, caller) => findVisit(work, caller, id)),

    handle(confirmAlert, async (work, { id }, caller) => {
      const visit = await lockVisit(work, caller, id);
      return visit.alertedAt ? visit : saveVisit(work, { ...visit, alertedAt: work.now }, 'visit.alerted');
    }),

    handle(attachPhoto, async (work, { id, jpeg }, caller) => {
      const visit = await lockVisit(work, caller, id);
      if (visit.photoRef) return visit;
      const photoRef = await savePhoto(work, jpeg);
      for (const other of await groupOf(work, visit).where('photoRef', 'is', null).forUpdate().execute()) {
        await saveVisit(work, { ...other, photoRef }, 'visit.photo');
      }
      return saveVisit(work, { ...visit, photoRef }, 'visit.photo');
    }),

    handle(readVisitPhoto, async (work, { id }, caller) =>
      loadPhoto(work, (await findVisit(work, caller, id)).photoRef),
    ),
  ],
  sweeps: [meetDeadlines],
  alertWords: {
    visit: {
      hi: { title: 'गेट पर कोई आया है', body: 'जवाब देने के लिए ऐप खोलें।' },
      en: { title: 'Someone is at the gate', body: 'Open the app to answer.' },
    },
    visit_decided: {
      hi: { title: 'गार्ड ने एक एंट्री दर्ज की है', body: 'देखने के लिए ऐप खोलें।' },
      en: { title: 'The guard recorded an entry', body: 'Open the app to see it.' },
    },
  },
};
