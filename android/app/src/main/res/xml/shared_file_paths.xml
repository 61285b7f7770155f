<?xml version="1.0" encoding="utf-8"?>
<!-- Another app can read a file here only through a URI that Tapwren has granted to it. -->
<paths>
    <files-path name="files" path="." />
    <cache-path name="cache" path="." />
    <external-files-path name="external_files" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
