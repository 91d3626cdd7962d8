import type { Catalog } from "../en";
import { access, accessErrors } from "./access";
import { account, accountErrors } from "./account";
import { alerts } from "./alerts";
import { approvals, approvalsErrors } from "./approvals";
import { audit } from "./audit";
import { checkIn } from "./checkIn";
import {
  common,
  commonErrors,
  documentTypes,
  resourceKinds,
  roles,
  tabs,
  validation,
} from "./common";
import { desk, deskErrors } from "./desk";
import { device } from "./device";
import { documents, documentsErrors } from "./documents";
import { live } from "./live";
import { locations } from "./locations";
import { people, peopleErrors } from "./people";
import { reports, reportsErrors } from "./reports";
import { rollCall, rollCallErrors } from "./rollCall";
import { schedule, scheduleErrors } from "./schedule";
import { settings, settingsErrors } from "./settings";
import { signIn, signInErrors } from "./signIn";
import { vendorHome } from "./vendorHome";

export const spanishCatalog: Catalog = {
  access,
  account,
  alerts,
  approvals,
  audit,
  checkIn,
  common,
  desk,
  device,
  documentTypes,
  documents,
  live,
  locations,
  people,
  reports,
  resourceKinds,
  roles,
  rollCall,
  schedule,
  settings,
  signIn,
  tabs,
  validation,
  vendorHome,
  errors: {
    ...accessErrors,
    ...accountErrors,
    ...approvalsErrors,
    ...commonErrors,
    ...deskErrors,
    ...documentsErrors,
    ...peopleErrors,
    ...reportsErrors,
    ...rollCallErrors,
    ...scheduleErrors,
    ...settingsErrors,
    ...signInErrors,
  },
};
