import type { Purpose, VisitorDetails } from '@society-gate/core/visits/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import type * as v from 'valibot';
import { Field } from '../../../forms/Field';
import type { Form } from '../../../forms/form';
import { useWords } from '../../../ui/language';
import { Photo } from '../../../ui/Photo';
import { Screen } from '../../../ui/Screen';
import { Tile, TileGrid } from '../../../ui/Tile';
import { commonWords } from '../../../ui/words';
import { PURPOSE_ICONS } from '../parts';
import { visitWords } from '../words';
import { TakePhoto } from './TakePhoto';
import { guardWords } from './words';

const PURPOSE_TILES = ['guest', 'delivery', 'cab', 'service'] as const;

const COMPANIES: Partial<Record<Purpose, string[]>> = {
  delivery: ['Swiggy', 'Zomato', 'Blinkit', 'Zepto', 'BigBasket', 'Amazon', 'Flipkart', 'Meesho'],
  cab: ['Uber', 'Ola', 'Rapido'],
};

interface Props {
  form: Form<v.InferInput<typeof VisitorDetails>, v.InferOutput<typeof VisitorDetails>>;
  jpeg?: string;
  onPhoto(jpeg: string): void;
}

export function VisitorStep({ form, jpeg, onPhoto }: Props): ReactElement {
  const words = useWords(guardWords);
  const common = useWords(commonWords);
  const { purposes, photoOf } = useWords(visitWords);
  const { purpose, company, visitorName, vehicleReg } = form.watch();
  const [hasVehicle, setHasVehicle] = useState(Boolean(vehicleReg));
  const [isShooting, setShooting] = useState(false);
  const companies = COMPANIES[purpose] ?? [];

  /** The company stands as the name, unless the guard has typed one. */
  function setCompany(name: string): void {
    if (!visitorName || visitorName === company) form.setValue('visitorName', name);
    form.setValue('company', name);
  }

  function choosePurpose(tile: Purpose): void {
    form.setValue('purpose', tile);
    if (tile !== purpose) setCompany('');
  }

  function chooseCompany(name: string): void {
    setCompany(name);
    form.submit();
  }

  const footer = (
    <TileGrid columns={3}>
      <Tile
        size="small"
        icon={jpeg ? Check : Camera}
        offered={Boolean(jpeg)}
        label={words.photo}
        onPress={() => setShooting(true)}
      />
      <Tile
        size="small"
        icon={Car}
        label={words.vehicle}
        onPress={() => (hasVehicle ? form.setFocus('vehicleReg') : setHasVehicle(true))}
      />
      <Tile main size="small" icon={ArrowRight} label={common.next} onPress={form.submit} />
    </TileGrid>
  );
  return (
    <Screen title={words.whoCame} footer={footer}>
      <TileGrid columns={4}>
        {PURPOSE_TILES.map((tile) => (
          <Tile
            key={tile}
            size="small"
            icon={PURPOSE_ICONS[tile]}
            label={purposes[tile]}
            selected={tile === purpose}
            onPress={() => choosePurpose(tile)}
          />
        ))}
      </TileGrid>
      {companies.length > 0 && (
        <TileGrid columns={3}>
          {companies.map((name) => (
            <Tile
              key={name}
              size="small"
              label={name}
              selected={name === company}
              onPress={() => chooseCompany(name)}
            />
          ))}
          <Tile
            size="small"
            label={words.otherCompany}
            onPress={() => {
              setCompany('');
              form.setFocus('visitorName');
            }}
          />
        </TileGrid>
      )}
      <Field form={form} name="visitorName" keyboard="name" label={common.name} />
      <Field form={form} name="visitorPhone" keyboard="phone" label={words.optionalMobile} />
      {hasVehicle && (
        <Field form={form} name="vehicleReg" keyboard="capitals" label={words.vehicleNumber} autoFocus={!vehicleReg} />
      )}
      {jpeg && <Photo jpeg={jpeg} label={photoOf(visitorName)} size={120} />}
      {isShooting && <TakePhoto onTaken={onPhoto} onClose={() => setShooting(false)} />}
    </Screen>
  );
}
