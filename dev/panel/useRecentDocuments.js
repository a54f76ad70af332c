import { useEffect, useState } from 'react';

/** Returns the newest documents that a server stand-in recorded in `collectionName`. */
export function useRecentDocuments(adminDatabase, collectionName) {
  const [documents, setDocuments] = useState([]);
  useEffect(() => {
    const source = { path: collectionName, orderBy: ['sentAt', 'desc'], limit: 4 };
    return adminDatabase.subscribe(source, setDocuments, console.error);
  }, [adminDatabase, collectionName]);
  return documents;
}
