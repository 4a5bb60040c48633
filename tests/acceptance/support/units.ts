import type { AxiosInstance } from 'axios';

/** Creates unit 302 of "Salmiya Tower". */
export async function createUnit(client: AxiosInstance) {
  const { data: building } = await client.post('/buildings', { name: 'Salmiya Tower' });
  const { data: floor } = await client.post('/floors', { buildingId: building.id, label: '3' });
  return (await client.post('/units', { floorId: floor.id, code: '302', type: 'flat' })).data;
}
