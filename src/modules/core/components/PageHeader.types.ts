import type { ReactNode } from 'react';

export interface PageHeaderProps {
    /** Without a title there is no header. */
    title?: string;
    headerRight?(): ReactNode;
}
