-- Notices about a holding open the positions, which are not Portfolio's first tab.
UPDATE notifications SET link = regexp_replace(replace(link, '?', '&'), '^/portfolio', '/portfolio?tab=positions')
WHERE link = '/portfolio' OR link LIKE '/portfolio?account=%';
