-- A phone database as version 1 wrote it. Every later version must open it, so it is never changed.
CREATE TABLE device (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO device VALUES ('device', '{"ownId":"FnsmpYDFmJDyzoQDVtaHee","intakeId":"FnsmpYDFmJDyzoQDVtaHee","fingerprint":"5070da1c","memberId":"7f49af3f1466f258","namedAt":0,"clockOffset":0,"serverEpoch":"9iYb2f5h","sweptTo":null,"onceKeys":[]}');
CREATE TABLE notebooks (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO notebooks VALUES ('FnsmpYDFmJDyzoQDVtaHee', '{"id":"FnsmpYDFmJDyzoQDVtaHee","kind":"own","ownerName":null,"position":0,"cursor":"9iYb2f5h.4.QRawPP9p92Nw","shares":[{"id":"QRawPP9p92Nw","storeId":"DeA4-HOgpkVQ7b0UTLL8An","stopped":false,"members":[{"id":"7f49af3f1466f258","name":"Ann","role":"owner","joinedAt":1798761600000},{"id":"8ddc89e43788059a","name":"Bob","role":"member","joinedAt":1798761600000}],"inviteLink":"https://lists.example/join/QRawPP9p92Nw#f6e995f3d2e0eba93cf21c86aa5cc95e"}]}');
CREATE TABLE stores (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO stores VALUES ('DeA4-HOgpkVQ7b0UTLL8An', '{"notebookId":"FnsmpYDFmJDyzoQDVtaHee","row":{"id":"DeA4-HOgpkVQ7b0UTLL8An","createdAt":1798761600000,"fields":{"name":"grocer","position":1,"aisleOrder":[]},"stamps":{"name":[1798761600000,""],"position":[1798761600000,""],"aisleOrder":[1798761600000,""]},"deleted":false,"mergedInto":null}}');
INSERT INTO stores VALUES ('PqVMZ271UsiwiHWvMp-Wd2', '{"notebookId":"FnsmpYDFmJDyzoQDVtaHee","row":{"id":"PqVMZ271UsiwiHWvMp-Wd2","createdAt":1798761600003,"fields":{"name":"Trader Joe''s","position":2,"aisleOrder":[]},"stamps":{"name":[1798761600003,"7f49af3f1466f258"],"position":[1798761600003,"7f49af3f1466f258"],"aisleOrder":[1798761600003,"7f49af3f1466f258"]},"deleted":false,"mergedInto":null}}');
CREATE TABLE pending_changes (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO pending_changes VALUES ('5', '{"seq":5,"notebookId":"FnsmpYDFmJDyzoQDVtaHee","change":{"op":"add-item","item":["3T_bo-FMMwzjq62aEr6fuj","DeA4-HOgpkVQ7b0UTLL8An","tea",null,"other","bag",1798761600006,"7f49af3f1466f258",[],false]}}');
CREATE TABLE undo_entries (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE farewells (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE memos (id TEXT PRIMARY KEY, data TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO memos VALUES ('trip', '{"index":1}');
CREATE TABLE items (
    id TEXT NOT NULL PRIMARY KEY,
    notebook_id TEXT NOT NULL,
    is_shared INTEGER NOT NULL,
    is_open INTEGER NOT NULL,
    data TEXT NOT NULL
  );
INSERT INTO items VALUES ('l7BkkOnEH-jfbjP8vFtOCW', 'FnsmpYDFmJDyzoQDVtaHee', 1, 1, '["l7BkkOnEH-jfbjP8vFtOCW","DeA4-HOgpkVQ7b0UTLL8An","milk",null,"other","bag",1798761600001,"",[],false]');
INSERT INTO items VALUES ('vR0vdjoGyv8Da6j4LPH6en', 'FnsmpYDFmJDyzoQDVtaHee', 0, 1, '["vR0vdjoGyv8Da6j4LPH6en","PqVMZ271UsiwiHWvMp-Wd2","present",null,"other","bag",1798761600004,"7f49af3f1466f258",[],false]');
INSERT INTO items VALUES ('yi0zq4BO-uzunBHjNL_vii', 'FnsmpYDFmJDyzoQDVtaHee', 0, 0, '["yi0zq4BO-uzunBHjNL_vii","PqVMZ271UsiwiHWvMp-Wd2","done",null,"other","bag",1798761600005,"7f49af3f1466f258",[["7f49af3f1466f258",1798761600000,false]],false]');
INSERT INTO items VALUES ('NXAEO_pXPB1XDyuYTdU4mG', 'FnsmpYDFmJDyzoQDVtaHee', 1, 0, '["NXAEO_pXPB1XDyuYTdU4mG","DeA4-HOgpkVQ7b0UTLL8An","eggs",null,"other","bag",1798761600002,"",[["7f49af3f1466f258",1798761600000,false]],false]');
INSERT INTO items VALUES ('3T_bo-FMMwzjq62aEr6fuj', 'FnsmpYDFmJDyzoQDVtaHee', 1, 1, '["3T_bo-FMMwzjq62aEr6fuj","DeA4-HOgpkVQ7b0UTLL8An","tea",null,"other","bag",1798761600006,"7f49af3f1466f258",[],false]');
CREATE INDEX open_items ON items (is_open, notebook_id, is_shared, data) WHERE is_open = 1;
PRAGMA user_version = 1;
