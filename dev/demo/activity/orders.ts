import {
  type Order,
  type OrderLine,
  orderSchema,
} from '../../../src/domain/schemas/order';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { PersonKey } from '../content/people';
import { type ProductKey, PRODUCTS } from '../content/products';
import { type SiteKey, SITES } from '../content/sites';
import { findByName, type MasterData } from '../master-data';
import {
  createDecisionFields,
  createRecordFields,
  getPastInstant,
} from './record-fields';

interface OrderSample {
  personKey: PersonKey;
  siteKey: SiteKey;
  createdAt: number;
  quantities: [ProductKey, number][];
  status: Order['status'];
  officeComment?: string;
}

function listOrderSamples(now: number): OrderSample[] {
  return [
    {
      personKey: 'elif',
      siteKey: 'rheinufer',
      createdAt: getPastInstant(now, 17, '09:40'),
      quantities: [
        ['floorCare', 2],
        ['mopCover', 1],
        ['wasteBags', 4],
      ],
      status: 'delivered',
    },
    {
      personKey: 'elif',
      siteKey: 'praxis',
      createdAt: getPastInstant(now, 9, '15:10'),
      quantities: [['stripper', 2]],
      status: 'rejected',
      officeComment: 'Im Keller stehen noch zwei Kanister.',
    },
    {
      personKey: 'elif',
      siteKey: 'rheinufer',
      createdAt: getPastInstant(now, 3, '09:25'),
      quantities: [
        ['glassCleaner', 3],
        ['gloves', 1],
      ],
      status: 'approved',
      officeComment: 'Kommt mit der nächsten Tour.',
    },
    {
      personKey: 'elif',
      siteKey: 'rheinufer',
      createdAt: getPastInstant(now, 1, '10:05'),
      quantities: [
        ['sanitaryCleaner', 2],
        ['microfibreCloth', 1],
      ],
      status: 'sent',
    },
    {
      personKey: 'arben',
      siteKey: 'logistik',
      createdAt: now - 40 * MINUTE_MS,
      quantities: [
        ['wasteBags', 10],
        ['paperTowels', 2],
        ['handSoap', 6],
      ],
      status: 'sent',
    },
  ];
}

function createLine(
  data: MasterData,
  productKey: ProductKey,
  qty: number,
): OrderLine {
  const product = findByName(data.products, PRODUCTS[productKey].name);
  return { productId: product.id, productName: product.name, qty };
}

export function createOrders(data: MasterData): Order[] {
  return listOrderSamples(data.now).map(
    ({ personKey, siteKey, createdAt, quantities, status, officeComment }) =>
      orderSchema.parse({
        ...createRecordFields(data, createdAt),
        ...(status !== 'sent' &&
          createDecisionFields(data, createdAt + DAY_MS, officeComment)),
        userId: data.users[personKey].userId,
        siteId: findByName(data.sites, SITES[siteKey].name).id,
        lines: quantities.map(([productKey, qty]) =>
          createLine(data, productKey, qty),
        ),
        status,
        createdAt,
      }),
  );
}
