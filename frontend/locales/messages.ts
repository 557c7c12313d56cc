import account from './drafts/account.json';
import bases from './drafts/bases.json';
import breeding from './drafts/breeding.json';
import items from './drafts/items.json';
import map from './drafts/map.json';
import servers from './drafts/servers.json';
import skills from './drafts/skills.json';
import en from './en.json';

export const englishMessages = {
  ...en,
  ...account,
  ...bases,
  ...breeding,
  ...items,
  ...map,
  ...servers,
  ...skills,
};
