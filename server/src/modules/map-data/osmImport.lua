-- osm2pgsql flex style. Its tables are the input of copyOsm2pgsqlOutput in osm2pgsqlRepository.ts.

local function create_set(values)
  local set = {}
  for value in values:gmatch('%S+') do set[value] = true end
  return set
end

local ROAD_HIGHWAYS = create_set([[motorway motorway_link trunk trunk_link primary primary_link
  secondary secondary_link tertiary tertiary_link unclassified residential living_street service
  road raceway cycleway]])
local TRAIL_HIGHWAYS = create_set('path bridleway')
local PEDESTRIAN_HIGHWAYS = create_set('footway pedestrian steps')
local PAVED_SURFACES = create_set([[paved asphalt chipseal concrete concrete:lanes concrete:plates
  paving_stones sett cobblestone unhewn_cobblestone bricks]])
local UNPAVED_SURFACES = create_set([[unpaved compacted fine_gravel gravel pebblestone rock rocky
  ground dirt earth soil clay laterite grass mud sand salt shells woodchips snow ice]])
local PRIVATE_ACCESS = create_set('private customers delivery permit military')
local DENIED_ACCESS = create_set('no agricultural forestry agricultural;forestry')
local GATE_BARRIERS = create_set('gate lift_gate swing_gate sliding_gate hampshire_gate chain')
local SETTLEMENTS = create_set('city town village hamlet')
local ONEWAY_DIRECTIONS = { yes = 1, ['true'] = 1, ['1'] = 1, ['-1'] = -1, reverse = -1 }
local WATERWAY_KINDS = { river = 'river', canal = 'stream', stream = 'stream', wadi = 'wadi' }
local NATURAL_KINDS = {
  wood = 'forest', scrub = 'scrub', heath = 'scrub', wetland = 'scrub', grassland = 'grass',
  fell = 'grass', bare_rock = 'rock', scree = 'rock', shingle = 'rock', sand = 'sand',
  dune = 'sand', beach = 'sand', glacier = 'glacier', water = 'water',
}
local LANDUSE_KINDS = {
  forest = 'forest', meadow = 'grass', grass = 'grass', farmland = 'farmland',
  orchard = 'orchard', vineyard = 'orchard', residential = 'built_up', industrial = 'built_up',
  commercial = 'built_up', retail = 'built_up', quarry = 'rock', reservoir = 'water',
}

local function define_table(name, geometry_type, columns)
  table.insert(columns, { column = 'geom', type = geometry_type, projection = 4326, not_null = true })
  return osm2pgsql.define_table({
    name = name, schema = 'osm2pgsql_output', columns = columns, cluster = 'no', indexes = {},
  })
end

local function define_feature_table(name, geometry_type)
  return define_table(name, geometry_type, {
    { column = 'kind', type = 'text' },
    { column = 'name', type = 'text' },
  })
end

local ways = define_table('ways', 'linestring', {
  { column = 'way_id', type = 'int8' },
  { column = 'highway', type = 'text' },
  { column = 'surface', type = 'text' },
  { column = 'name', type = 'text' },
  { column = 'ref', type = 'text' },
  { column = 'oneway', type = 'int2' },
  { column = 'motor_access', type = 'text' },
  { column = 'is_roundabout', type = 'bool' },
  { column = 'is_bridge', type = 'bool' },
  { column = 'is_tunnel', type = 'bool' },
  { column = 'is_ford', type = 'bool' },
  { column = 'node_ids', type = 'text', sql_type = 'int8[]' },
})
local boundaries = define_table('boundaries', 'multipolygon', {
  { column = 'is_country', type = 'bool' },
})
local landmarks = define_feature_table('landmarks', 'point')
local features = define_feature_table('features', 'geometry')

local function is_enabled(value)
  return value ~= nil and value ~= 'no'
end

-- Inter has Latin, Greek and Cyrillic (UTF-8 lead bytes up to 212), the Latin and Greek extensions
-- (225, then 184 to 191) and general punctuation (226, 128).
local function is_covered_by_font(text)
  return not text:gsub('\225[\184-\191].', ''):gsub('\226\128.', ''):find('[\213-\255]')
end

local function get_label_text(tags)
  for _, key in ipairs({ 'name', 'name:en', 'int_name', 'name:fr', 'name:es' }) do
    if tags[key] and is_covered_by_font(tags[key]) then return tags[key] end
  end
end

local function is_matchable_way(tags)
  if tags.area == 'yes' then return false end
  return ROAD_HIGHWAYS[tags.highway] or tags.highway == 'track' or TRAIL_HIGHWAYS[tags.highway]
    or PEDESTRIAN_HIGHWAYS[tags.highway]
end

local function get_surface(tags)
  if PAVED_SURFACES[tags.surface] then return 'paved' end
  if TRAIL_HIGHWAYS[tags.highway] then return 'trail' end
  if PEDESTRIAN_HIGHWAYS[tags.highway] then
    return (UNPAVED_SURFACES[tags.surface] or tags.sac_scale) and 'trail' or 'paved'
  end
  if UNPAVED_SURFACES[tags.surface] then return tags.highway == 'cycleway' and 'trail' or 'track' end
  if tags.tracktype then return tags.tracktype == 'grade1' and 'paved' or 'track' end
  return tags.highway == 'track' and 'track' or 'paved'
end

local function get_motor_access(tags)
  local motor_access = tags.motorcycle or tags.motor_vehicle
  local is_path = TRAIL_HIGHWAYS[tags.highway] or PEDESTRIAN_HIGHWAYS[tags.highway]
    or tags.highway == 'cycleway'
  if is_path and not motor_access then return 'no_motor_vehicles' end
  local access = motor_access or tags.vehicle or tags.access
  if DENIED_ACCESS[access] then return 'no_motor_vehicles' end
  return PRIVATE_ACCESS[access] and 'private' or 'allowed'
end

local function is_roundabout(tags)
  return tags.junction == 'roundabout' or tags.junction == 'circular'
end

local function get_oneway_direction(tags)
  if tags.oneway then return ONEWAY_DIRECTIONS[tags.oneway] or 0 end
  return (is_roundabout(tags) or tags.highway == 'motorway') and 1 or 0
end

local function get_landmark_kind(tags)
  if is_enabled(tags.ford) then return 'ford' end
  if GATE_BARRIERS[tags.barrier] then return 'gate' end
  if tags.barrier == 'cattle_grid' then return 'cattle_grid' end
  if tags.railway == 'level_crossing' then return 'level_crossing' end
  if tags.amenity == 'fuel' then return 'fuel' end
  if SETTLEMENTS[tags.place] then return 'village' end
end

local function get_point_kind(tags)
  if SETTLEMENTS[tags.place] or tags.place == 'locality' then return tags.place end
  if tags.natural == 'peak' or tags.natural == 'volcano' then return 'peak' end
  if tags.mountain_pass == 'yes' then return 'locality' end
end

local function get_line_kind(tags)
  if is_enabled(tags.tunnel) or tags.area == 'yes' then return nil end
  local waterway_kind = WATERWAY_KINDS[tags.waterway]
  if waterway_kind then return tags.intermittent == 'yes' and 'wadi' or waterway_kind end
  if tags.railway == 'rail' or tags.railway == 'narrow_gauge' then return 'railway' end
  if tags.natural == 'cliff' or tags.natural == 'coastline' then return tags.natural end
end

local function get_area_kind(tags)
  if is_enabled(tags.building) then return 'building' end
  return NATURAL_KINDS[tags.natural] or LANDUSE_KINDS[tags.landuse]
end

local function insert_way(object)
  local tags = object.tags
  ways:insert({
    way_id = object.id,
    highway = tags.highway,
    surface = get_surface(tags),
    name = tags.name,
    ref = tags.ref,
    oneway = get_oneway_direction(tags),
    motor_access = get_motor_access(tags),
    is_roundabout = is_roundabout(tags),
    is_bridge = is_enabled(tags.bridge),
    is_tunnel = is_enabled(tags.tunnel),
    is_ford = is_enabled(tags.ford),
    node_ids = '{' .. table.concat(object.nodes, ',') .. '}',
    geom = object:as_linestring(),
  })
end

-- buildLines in featureRepository.ts derives the line of every way except a paved footway.
local function insert_way_features(object)
  local tags = object.tags
  if PEDESTRIAN_HIGHWAYS[tags.highway] and get_surface(tags) == 'paved' then
    -- The footway tag marks a sidewalk or a crossing.
    if tags.footway or is_enabled(tags.tunnel) then return end
    features:insert({ kind = 'footway', geom = object:as_linestring() })
  end
  local name = get_label_text(tags)
  if name then features:insert({ kind = 'road_name', name = name, geom = object:as_linestring() }) end
  if tags.ref and ROAD_HIGHWAYS[tags.highway] and is_covered_by_font(tags.ref) then
    features:insert({ kind = 'road_ref', name = tags.ref:match('[^;]+'), geom = object:as_linestring() })
  end
end

function osm2pgsql.process_node(object)
  local tags = object.tags
  local landmark_kind = get_landmark_kind(tags)
  if landmark_kind then
    landmarks:insert({ kind = landmark_kind, name = tags.name, geom = object:as_point() })
  end
  local point_kind = get_point_kind(tags)
  if point_kind then
    features:insert({ kind = point_kind, name = get_label_text(tags), geom = object:as_point() })
  end
end

function osm2pgsql.process_way(object)
  local tags = object.tags
  local line_kind = get_line_kind(tags)
  local area_kind = object.is_closed and get_area_kind(tags)
  if is_matchable_way(tags) then
    insert_way(object)
    insert_way_features(object)
  elseif line_kind then
    features:insert({ kind = line_kind, name = get_label_text(tags), geom = object:as_linestring() })
  elseif area_kind then
    features:insert({ kind = area_kind, name = get_label_text(tags), geom = object:as_polygon() })
  end
  if object.is_closed and tags.amenity == 'fuel' then
    landmarks:insert({ kind = 'fuel', name = tags.name, geom = object:as_polygon():centroid() })
  end
end

function osm2pgsql.process_relation(object)
  local tags = object.tags
  local admin_level = tags.boundary == 'administrative' and tonumber(tags.admin_level or '')
  local area_kind = tags.type == 'multipolygon' and get_area_kind(tags)
  if admin_level and admin_level <= 6 then
    boundaries:insert({ is_country = admin_level == 2, geom = object:as_multipolygon() })
  elseif area_kind then
    features:insert({ kind = area_kind, name = get_label_text(tags), geom = object:as_multipolygon() })
  end
end
