CREATE TABLE "house_numbers" (
	"street_id" uuid NOT NULL,
	"search_key" text NOT NULL,
	"number" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "house_numbers_street_id_search_key_pk" PRIMARY KEY("street_id","search_key")
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"postcode" text NOT NULL,
	"country_code" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"search_key" text NOT NULL,
	"search_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "towns" (
	"search_key" text NOT NULL,
	"name" text NOT NULL,
	"region" text NOT NULL,
	"country_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE INDEX "streets_search_index" ON "streets" USING gin ("search_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "towns_search_key_index" ON "towns" USING btree (("search_key" collate "C"));