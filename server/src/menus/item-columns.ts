import { menuItems } from '../db/schema';

/** An item as guests see it. */
export const menuItemColumns = {
  id: menuItems.id,
  categoryId: menuItems.categoryId,
  name: menuItems.name,
  description: menuItems.description,
  priceMinor: menuItems.priceMinor,
  imageKey: menuItems.imageKey,
  available: menuItems.available,
  ageRestricted: menuItems.ageRestricted,
  allergens: menuItems.allergens,
  dietLabels: menuItems.dietLabels,
  optionGroups: menuItems.optionGroups,
};
