import { Utils } from 'sequelize';

/** Gives Sequelize each area's models, and an association each way for every foreign key. */
export function defineModels(sequelize, definitions) {
  for (const [name, { columns, ...options }] of Object.entries(definitions)) {
    // Sequelize writes into the columns and scopes that it is given, and one process can open several databases.
    const copies = Object.entries(columns).map(([field, column]) => [field, column.type ? { ...column } : column]);
    sequelize.define(name, Object.fromEntries(copies), Utils.cloneDeep(options));
  }
  for (const model of Object.values(sequelize.models)) {
    for (const { field: foreignKey, belongsTo, as } of Object.values(model.getAttributes())) {
      if (!belongsTo) continue;
      const parent = sequelize.model(belongsTo);
      model.belongsTo(parent, { foreignKey, as: as ?? foreignKey.replace(/_id$/, '') });
      parent.hasMany(model, { foreignKey, as: model.tableName });
    }
  }
}
