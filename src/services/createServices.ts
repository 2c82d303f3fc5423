import type { Adapters } from '../ports/adapters';
import { createExportServices } from './createExportServices';
import { createStorageServices } from './createStorageServices';
import { createFileExportService } from './fileExport/createFileExportService';
import { createFileImportService } from './fileImport/createFileImportService';
import { createGuideService } from './guide/createGuideService';
import { createLocationService } from './location/createLocationService';
import { createMapService } from './map/createMapService';
import { createPlacesService } from './places/createPlacesService';
import { createPremiumService } from './premium/createPremiumService';
import { createRecorderService } from './recorder/createRecorderService';
import { createReportService } from './report/createReportService';

export async function createServices(adapters: Adapters) {
  const storageServices = await createStorageServices(adapters);
  const { settings } = storageServices;
  const fileExport = createFileExportService({ ...adapters, ...storageServices });
  const location = createLocationService(adapters);

  return {
    ...storageServices,
    ...(await createExportServices(adapters, { ...storageServices, fileExport })),
    device: adapters.device,
    fileImport: createFileImportService({ ...adapters, ...storageServices }),
    fileExport,
    guide: createGuideService({ ...adapters, location }),
    location,
    map: createMapService({ ...adapters, settings }),
    places: createPlacesService(adapters),
    premium: createPremiumService({ ...adapters, settings }),
    recorder: createRecorderService({
      ...adapters,
      ...storageServices,
      location,
      backgroundLocation: adapters.location,
    }),
    report: createReportService({ ...adapters, ...storageServices }),
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
