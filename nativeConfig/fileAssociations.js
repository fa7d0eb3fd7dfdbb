module.exports = { infoPlist: {}, intentFilters: [] };
