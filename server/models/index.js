import { defineAccountModels } from './accounts.model.js';
import { defineAttachmentModels } from './attachments.model.js';
import { defineGroupModels } from './groups.model.js';
import { defineMedicalModels } from './medical.model.js';
import { defineOrganisationModels } from './organisations.model.js';
import { definePlayerModels } from './players.model.js';
import { definePostModels } from './posts.model.js';
import { defineRankingModels } from './rankings.model.js';
import { defineResultModels } from './results.model.js';
import { defineSessionModels } from './sessions.model.js';
import { defineTokenModels } from './tokens.model.js';
import { defineTournamentModels } from './tournaments.model.js';
import { defineTrainingModels } from './training.model.js';

/** Models map columns for writes and simple reads. Constraints and defaults live in the migrations. */
export function defineModels(sequelize) {
  defineAccountModels(sequelize);
  defineAttachmentModels(sequelize);
  defineGroupModels(sequelize);
  defineMedicalModels(sequelize);
  defineOrganisationModels(sequelize);
  definePlayerModels(sequelize);
  definePostModels(sequelize);
  defineRankingModels(sequelize);
  defineResultModels(sequelize);
  defineSessionModels(sequelize);
  defineTokenModels(sequelize);
  defineTournamentModels(sequelize);
  defineTrainingModels(sequelize);
}
