-- A search scans all of a school's names, which is quicker in the index alone.
drop index students_school_id_search_text_idx;
create index on students (school_id, search_text) include (id);
